// Package database opens the PostgreSQL connection pool and applies the schema migrations.
package database

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	connectTimeout = 5 * time.Second
	// maxConnectionIdleTime is short because a failover can leave idle connections dead without closing them, and each
	// would fail one request.
	maxConnectionIdleTime = 10 * time.Second
)

// sessionSettings make PostgreSQL end the session of an instance that vanished without closing its connection. By
// default the session would keep its locks for two hours. They are not startup parameters, which poolers refuse.
const sessionSettings = `SET idle_in_transaction_session_timeout = '30s'; SET tcp_user_timeout = '30s';
	SET tcp_keepalives_idle = '10s'; SET tcp_keepalives_interval = '10s'`

// Open connects to the PostgreSQL database at url with a pool of at most maxConnectionCount connections.
func Open(ctx context.Context, url string, maxConnectionCount int) (*gorm.DB, error) {
	connectionConfig, err := pgx.ParseConfig(url)
	if err != nil {
		return nil, fmt.Errorf("parse database URL: %w", err)
	}
	if connectionConfig.ConnectTimeout == 0 {
		connectionConfig.ConnectTimeout = connectTimeout
	}

	connectionConfig.AfterConnect = applySessionSettings

	pool := stdlib.OpenDB(*connectionConfig)
	pool.SetMaxOpenConns(maxConnectionCount)
	pool.SetMaxIdleConns(maxConnectionCount)
	pool.SetConnMaxIdleTime(maxConnectionIdleTime)
	if err := pool.PingContext(ctx); err != nil {
		return nil, errors.Join(fmt.Errorf("connect to PostgreSQL: %w", err), pool.Close())
	}

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// GORM's logger prints bound values, which include emails and codes. Callers log returned errors.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
	})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("initialize GORM: %w", err), pool.Close())
	}
	return db, nil
}

func applySessionSettings(ctx context.Context, connection *pgconn.PgConn) error {
	// ctx has no deadline when the pool opens a connection in the background.
	ctx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	return connection.Exec(ctx, sessionSettings).Close()
}

// Ping checks that PostgreSQL answers.
func Ping(ctx context.Context, db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.PingContext(ctx)
}

// Close closes the connection pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

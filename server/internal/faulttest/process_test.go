package faulttest

import (
	"context"
	"flag"
	"fmt"
	"io/fs"
	"net/url"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"sync"
	"syscall"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"

	"congressagenda/internal/testsupport"
)

const (
	moduleDirectory = "../.."
	adminKey        = "admin-key-for-tests-0123456789abcd"
	checkInKey      = "check-in-key-for-tests-0123456789a"
	tokenSecret     = "token-secret-for-tests-0123456789a"
	badgeSecret     = "badge-secret-for-tests-0123456789a"
)

var listeningPattern = regexp.MustCompile(`"msg":"listening","address":"([^"]+)"`)

var binaryPath string

func TestMain(m *testing.M) {
	// The default is the number of cores. Fewer would wait out the timeouts in sequence, and more would exceed
	// PostgreSQL's connection limit.
	if err := flag.Set("test.parallel", "4"); err != nil {
		panic(err)
	}
	directory, err := os.MkdirTemp("", "faulttest")
	if err != nil {
		panic(err)
	}
	defer func() { _ = os.RemoveAll(directory) }()
	binaryPath = filepath.Join(directory, "server")
	m.Run()
}

var buildBinaryOnce = sync.OnceValue(func() error {
	// The test cache tracks only what this process reads. Listing the sources makes a change to any of them rerun the tests.
	if err := filepath.WalkDir(moduleDirectory, func(_ string, _ fs.DirEntry, err error) error { return err }); err != nil {
		return err
	}
	output, err := exec.CommandContext(context.Background(), "go", "build", "-C", moduleDirectory, "-o", binaryPath, "./cmd/server").
		CombinedOutput()
	if err != nil {
		return fmt.Errorf("build server: %w\n%s", err, output)
	}
	return nil
})

// deployment is the dependencies and settings that the server processes of one test share.
type deployment struct {
	t     *testing.T
	redis *testsupport.RedisServer
	smtp  *testsupport.SMTPServer
	// databaseURL bypasses any proxy.
	databaseURL string
	// settings is the environment of the processes that start afterwards.
	settings map[string]string
}

// newDeployment also marks t as parallel, because most tests spend their time waiting for a timeout.
func newDeployment(t *testing.T) *deployment {
	t.Helper()
	t.Parallel()
	require.NoError(t, buildBinaryOnce())
	d := &deployment{t: t, redis: testsupport.StartRedis(t), smtp: testsupport.StartSMTP(t), databaseURL: testsupport.CreateEmptyDatabase(t)}
	d.settings = map[string]string{
		"DATABASE_URL": d.databaseURL, "REDIS_URL": d.redis.URL, "SMTP_URL": d.smtp.URL,
		"MAIL_FROM": "codes@example.com", "FILES_DIRECTORY": t.TempDir(), "LISTEN_ADDRESS": "127.0.0.1:0",
		"TOKEN_SECRET": tokenSecret, "BADGE_SECRET": badgeSecret, "ADMIN_API_KEY": adminKey, "CHECK_IN_API_KEY": checkInKey,
	}
	return d
}

// insertProxy puts a proxy between the processes that start afterwards and the server at the URL in settingName.
func (d *deployment) insertProxy(settingName string) *testsupport.Proxy {
	d.t.Helper()
	targetURL, err := url.Parse(d.settings[settingName])
	require.NoError(d.t, err)
	network, address := "tcp", targetURL.Host
	if settingName == "DATABASE_URL" {
		config, err := pgconn.ParseConfig(d.databaseURL)
		require.NoError(d.t, err)
		network, address = pgconn.NetworkAddress(config.Host, config.Port)
	}
	proxy := testsupport.StartProxy(d.t, network, address)
	targetURL.Host = proxy.Address
	d.settings[settingName] = targetURL.String()
	return proxy
}

// server is one process of the server binary.
type server struct {
	t       *testing.T
	baseURL string
	logs    testsupport.LogBuffer
	process *os.Process
	// exited is closed after exitError is set.
	exited    chan struct{}
	exitError error
}

// startServer starts a process and waits until it listens.
func (d *deployment) startServer() *server {
	d.t.Helper()
	started := d.spawnServer()
	started.waitUntilListening()
	return started
}

// spawnServer starts a process without waiting for it. The process is killed when the test ends.
func (d *deployment) spawnServer() *server {
	d.t.Helper()
	s := &server{t: d.t, exited: make(chan struct{})}
	command := exec.CommandContext(d.t.Context(), binaryPath)
	command.Stdout, command.Stderr, command.Env = &s.logs, &s.logs, os.Environ()
	for name, value := range d.settings {
		command.Env = append(command.Env, name+"="+value)
	}
	require.NoError(d.t, command.Start())
	s.process = command.Process
	go func() {
		s.exitError = command.Wait()
		close(s.exited)
	}()
	d.t.Cleanup(func() { <-s.exited })
	return s
}

func (s *server) waitUntilListening() {
	s.t.Helper()
	testsupport.WaitUntil(s.t, "the server listens", func() bool {
		select {
		case <-s.exited:
			require.FailNow(s.t, "the server exited", s.logs.String())
		default:
		}
		return listeningPattern.MatchString(s.logs.String())
	})
	s.baseURL = "http://" + listeningPattern.FindStringSubmatch(s.logs.String())[1]
}

// kill sends SIGKILL, as kill -9 does, and waits for the exit.
func (s *server) kill() {
	s.t.Helper()
	require.NoError(s.t, s.process.Kill())
	<-s.exited
}

// shutDown sends SIGTERM and requires exit status 0. Afterwards the logs are complete.
func (s *server) shutDown() {
	s.t.Helper()
	require.NoError(s.t, s.process.Signal(syscall.SIGTERM))
	<-s.exited
	require.NoError(s.t, s.exitError, s.logs.String())
}

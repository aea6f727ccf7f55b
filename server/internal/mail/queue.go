package mail

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	codeTaskType = "mail:code"

	redisTimeout = 2 * time.Second
	taskTimeout  = time.Minute
	// workerCount is also the maximum number of concurrent SMTP connections of one instance.
	workerCount = 10

	taskCheckInterval  = 100 * time.Millisecond
	retryCheckInterval = 500 * time.Millisecond
	maxRetryDelay      = 10 * time.Second
	// maxRetryCount outlasts the lifetime of a code, so a task ends by revocation and asynq never archives it.
	maxRetryCount = 1000
)

// Options configures a Queue.
type Options struct {
	RedisURL string
	SMTPURL  string
	From     string
	// Secret derives the key of the task payloads. Instances that share a Redis database need the same value.
	Secret string
	Logger *slog.Logger
	Now    func() time.Time
}

// Queue enqueues messages, and delivers the messages of every instance that shares its Redis database.
type Queue struct {
	redisClient *redis.Client
	taskClient  *asynq.Client
	taskServer  *asynq.Server
	cipher      payloadCipher
	sender      *smtpSender
	logger      *slog.Logger
	now         func() time.Time
}

// StartQueue starts the delivery workers. It succeeds while Redis or the SMTP server is down. The caller must call Close.
func StartQueue(options Options) (*Queue, error) {
	sender, err := newSMTPSender(options.SMTPURL, options.From)
	if err != nil {
		return nil, err
	}
	cipher, err := newPayloadCipher(options.Secret)
	if err != nil {
		return nil, fmt.Errorf("create payload cipher: %w", err)
	}
	redisOptions, err := redis.ParseURL(options.RedisURL)
	if err != nil {
		// The error of redis.ParseURL may include the password.
		return nil, errors.New("REDIS_URL must have the form redis[s]://[user:password@]host[:port][/database]")
	}
	redisOptions.DialTimeout, redisOptions.ReadTimeout, redisOptions.ContextTimeoutEnabled = redisTimeout, redisTimeout, true

	redisClient := redis.NewClient(redisOptions)
	queue := &Queue{
		redisClient: redisClient,
		taskClient:  asynq.NewClientFromRedisClient(redisClient),
		taskServer: asynq.NewServerFromRedisClient(redisClient, asynq.Config{
			Concurrency:              workerCount,
			TaskCheckInterval:        taskCheckInterval,
			DelayedTaskCheckInterval: retryCheckInterval,
			RetryDelayFunc:           getRetryDelay,
			Logger:                   taskLogger{options.Logger},
			LogLevel:                 asynq.WarnLevel,
		}),
		cipher: cipher, sender: sender, logger: options.Logger, now: options.Now,
	}
	if err := queue.taskServer.Start(asynq.HandlerFunc(queue.handleTask)); err != nil {
		return nil, errors.Join(fmt.Errorf("start mail workers: %w", err), redisClient.Close())
	}
	return queue, nil
}

// Close waits briefly for active deliveries, returns unfinished ones to the queue and disconnects from Redis.
func (q *Queue) Close() error {
	q.taskServer.Shutdown()
	return q.redisClient.Close()
}

// Ping checks that Redis answers.
func (q *Queue) Ping(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	return q.redisClient.Ping(ctx).Err()
}

// EnqueueCode stores message in Redis for delivery.
func (q *Queue) EnqueueCode(ctx context.Context, message CodeMessage) error {
	payload, err := q.cipher.encryptMessage(message)
	if err != nil {
		return fmt.Errorf("encrypt task payload: %w", err)
	}
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	_, err = q.taskClient.EnqueueContext(ctx, asynq.NewTask(codeTaskType, payload),
		asynq.MaxRetry(maxRetryCount), asynq.Timeout(taskTimeout))
	return err
}

func (q *Queue) handleTask(ctx context.Context, task *asynq.Task) error {
	err := q.deliverPayload(ctx, task.Payload())
	if errors.Is(err, errUndeliverable) {
		q.logger.ErrorContext(ctx, "mail task revoked", "error", err)
		return asynq.RevokeTask
	}
	if err != nil {
		q.logger.WarnContext(ctx, "mail delivery failed and will be retried", "error", err)
	}
	return err
}

func (q *Queue) deliverPayload(ctx context.Context, payload []byte) error {
	message, err := q.cipher.decryptMessage(payload)
	if err != nil {
		return fmt.Errorf("%w: its payload was encrypted with another secret", errUndeliverable)
	}
	if q.now().Sub(message.CreatedAt) >= message.Lifetime {
		return fmt.Errorf("%w: its code has expired", errUndeliverable)
	}
	return q.sender.sendCode(ctx, message)
}

// getRetryDelay returns 1 s for the first retry and 1 s more for each further one, up to maxRetryDelay.
func getRetryDelay(retryCount int, _ error, _ *asynq.Task) time.Duration {
	return min(time.Duration(retryCount+1)*time.Second, maxRetryDelay)
}

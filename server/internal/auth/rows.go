package auth

import "time"

// codeRow is a record of the sign_in_codes table. It outlives its code, because it also counts the request.
type codeRow struct {
	ID                  int64
	EmailHash           []byte
	CodeHash            []byte
	CreatedAt           time.Time
	WrongAttemptCount   int
	IsConsumed          bool
	IsCounted           bool
	CountsTowardMailCap bool
}

func (codeRow) TableName() string {
	return "sign_in_codes"
}

// wrongAttemptRow is a record of the sign_in_wrong_attempts table.
type wrongAttemptRow struct {
	ID          int64
	EmailHash   []byte
	AttemptedAt time.Time
}

func (wrongAttemptRow) TableName() string {
	return "sign_in_wrong_attempts"
}

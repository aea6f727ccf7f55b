package faulttest

import (
	"fmt"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"

	"congressagenda/internal/testsupport"
)

func TestAnsweredScansSurviveKill(t *testing.T) {
	const attendeeCount, minAnswerCount = 2000, 100
	deployment := newDeployment(t)
	deployment.insertAttendees(attendeeCount)
	killed := deployment.startServer()
	killed.publishContent()

	var answerCount atomic.Int32
	answers := make([]response, attendeeCount)
	var doors sync.WaitGroup
	for doorIndex := range clientCount {
		doors.Go(func() {
			for index := doorIndex; index < attendeeCount; index += clientCount {
				answer, err := killed.trySend(newScanRequest(index, fmt.Sprint("first-", index)))
				if err != nil {
					return
				}
				answers[index] = answer
				answerCount.Add(1)
			}
		})
	}
	testsupport.WaitUntil(t, "scans are being answered", func() bool { return answerCount.Load() >= minAnswerCount })
	killed.kill()
	doors.Wait()

	restarted := deployment.startServer()
	for index, answer := range answers {
		if answer.status == 0 {
			continue
		}
		assert.Contains(t, answer.body, `"admitted"`)
		assert.Contains(t, restarted.requireResponse(newScanRequest(index, fmt.Sprint("second-", index)), http.StatusOK),
			`"already_checked_in"`)
		assert.Equal(t, answer.body, restarted.requireResponse(newScanRequest(index, fmt.Sprint("first-", index)), http.StatusOK))
	}
}

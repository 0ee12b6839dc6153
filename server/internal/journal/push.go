package journal

import (
	"bytes"
	"context"
	"fmt"

	"mealjot/server/internal/account"
	"mealjot/server/internal/apperror"
	"mealjot/server/internal/openapi"
)

const maxPushRecordCount = 500

// candidate is a valid pushed record together with the result that reports its outcome.
type candidate struct {
	record
	result *openapi.PushResult
}

// candidateGroup holds the candidates for one table.
type candidateGroup struct {
	table      openapi.RecordType
	candidates []candidate
}

// Push stores each valid record of request that is later than the stored one. The number of
// database round trips does not depend on the number of records: one if all are written, which
// also checks that session is active, and at most three otherwise. Push empties request.
func (s *Service) Push(ctx context.Context, session account.Session, request openapi.PushRequest) ([]openapi.PushResult, error) {
	deviceID, _ := request["deviceId"].(string)
	if err := s.deviceIDSchema.VisitJSON(deviceID); err != nil {
		return nil, apperror.New(apperror.InvalidRequest, "deviceId is missing or malformed", "deviceId")
	}
	recordCount, err := s.countRecords(request)
	if err != nil {
		return nil, err
	}
	results := make([]openapi.PushResult, recordCount)
	groups := s.parseRecords(request, results)
	// The decoded JSON is several times the size of the records; free it before waiting for a commit.
	clear(request)
	written, err := s.writeRecords(ctx, session, deviceID, groups)
	if err != nil {
		// The commit may have succeeded without its acknowledgement arriving.
		s.onChange(session.UserID)
		return nil, err
	}
	// Only a written record proves that the session is active.
	if len(written) == 0 {
		if err := s.accounts.CheckSession(ctx, session); err != nil {
			return nil, err
		}
	}
	// A retry is announced too, since the instance that stored it may have crashed before it could.
	if len(groups) > 0 {
		s.onChange(session.UserID)
	}
	return results, s.resolveConflicts(ctx, session, acceptStored(groups, written))
}

func (s *Service) countRecords(request openapi.PushRequest) (int, error) {
	recordCount := 0
	for _, recordType := range s.recordTypes {
		name := string(recordType.name)
		values, isArray := request[name].([]any)
		if !isArray && request[name] != nil {
			return 0, apperror.New(apperror.InvalidRequest, name+" is not an array", name)
		}
		recordCount += len(values)
	}
	if recordCount > maxPushRecordCount {
		return 0, apperror.New(apperror.PayloadTooLarge,
			fmt.Sprintf("push has %d records; the limit is %d", recordCount, maxPushRecordCount))
	}
	return recordCount, nil
}

// parseRecords fills one result for each record of request, and returns the valid records.
func (s *Service) parseRecords(request openapi.PushRequest, results []openapi.PushResult) []candidateGroup {
	var groups []candidateGroup
	resultIndex, now := 0, s.now()
	for _, recordType := range s.recordTypes {
		values, _ := request[string(recordType.name)].([]any)
		group := candidateGroup{table: recordType.name}
		for _, value := range values {
			result := &results[resultIndex]
			resultIndex++
			fields, _ := value.(map[string]any)
			result.Type = recordType.name
			result.ID, _ = fields["id"].(string)
			if parsed, rejection := parseRecord(recordType, value, now); rejection != nil {
				result.Status, result.Error = openapi.PushResultStatusRejected, rejection.Body()
			} else {
				group.candidates = append(group.candidates, candidate{record: parsed, result: result})
			}
		}
		if len(group.candidates) > 0 {
			groups = append(groups, group)
		}
	}
	return groups
}

// resolveConflicts sets the results of the candidates that were not written. One that equals the stored
// record is a retry, and so is accepted.
func (s *Service) resolveConflicts(ctx context.Context, session account.Session, groups []candidateGroup) error {
	if len(groups) == 0 {
		return nil
	}
	stored, err := s.readRecords(ctx, session, groups)
	if err != nil {
		return err
	}
	for _, group := range acceptStored(groups, stored) {
		for _, candidate := range group.candidates {
			winner, exists := stored[recordKey{group.table, candidate.id}]
			if !exists {
				// The session ended during the push.
				return s.accounts.ExplainEndedSession(ctx, session)
			}
			candidate.result.Status, candidate.result.Winner = openapi.PushResultStatusSuperseded, winner
		}
	}
	return nil
}

// acceptStored accepts the candidates that equal their stored record, and returns the others.
func acceptStored(groups []candidateGroup, stored storedRecords) []candidateGroup {
	var remainingGroups []candidateGroup
	for _, group := range groups {
		remaining := candidateGroup{table: group.table}
		for _, candidate := range group.candidates {
			if bytes.Equal(candidate.data, stored[recordKey{group.table, candidate.id}]) {
				candidate.result.Status = openapi.PushResultStatusAccepted
			} else {
				remaining.candidates = append(remaining.candidates, candidate)
			}
		}
		if len(remaining.candidates) > 0 {
			remainingGroups = append(remainingGroups, remaining)
		}
	}
	return remainingGroups
}

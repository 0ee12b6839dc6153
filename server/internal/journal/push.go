package journal

import (
	"bytes"
	"context"
	"fmt"

	"github.com/google/uuid"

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

// Push stores each valid record of request that is later than the stored one. It takes one
// database round trip, and a second if any record was not later.
func (s *Service) Push(ctx context.Context, userID uuid.UUID, request openapi.PushRequest) ([]openapi.PushResult, error) {
	deviceID, _ := request["deviceId"].(string)
	if err := s.Schemas["DeviceId"].Value.VisitJSON(deviceID); err != nil {
		return nil, apperror.New(apperror.InvalidRequest, "deviceId is missing or malformed", "deviceId")
	}
	recordCount, err := countRecords(request)
	if err != nil {
		return nil, err
	}
	results := make([]openapi.PushResult, recordCount)
	groups := s.parseRecords(request, results)
	if len(groups) == 0 {
		return results, nil
	}
	// Also on failure: a commit whose acknowledgement was lost must still reach other phones.
	defer s.OnChange(userID)
	written, err := s.writeRecords(ctx, userID, deviceID, groups)
	if err != nil {
		return nil, err
	}
	return results, s.resolveConflicts(ctx, userID, acceptStored(groups, written))
}

func countRecords(request openapi.PushRequest) (int, error) {
	recordCount := 0
	for _, recordType := range recordTypes {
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
	resultIndex := 0
	for _, recordType := range recordTypes {
		values, _ := request[string(recordType.name)].([]any)
		group := candidateGroup{table: recordType.name}
		for _, value := range values {
			result := &results[resultIndex]
			resultIndex++
			fields, _ := value.(map[string]any)
			result.Type = recordType.name
			result.ID, _ = fields["id"].(string)
			if parsed, rejection := s.parseRecord(recordType, value); rejection != nil {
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

// resolveConflicts answers the candidates that were not written. One that equals the stored
// record is a retry, and so is accepted.
func (s *Service) resolveConflicts(ctx context.Context, userID uuid.UUID, groups []candidateGroup) error {
	if len(groups) == 0 {
		return nil
	}
	stored, err := s.readRecords(ctx, userID, groups)
	if err != nil {
		return err
	}
	for _, group := range acceptStored(groups, stored) {
		for _, candidate := range group.candidates {
			winner, exists := stored[recordKey{group.table, candidate.id}]
			if !exists {
				return errUserMissing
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

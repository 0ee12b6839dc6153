package journal

import (
	"fmt"
	"time"
)

const (
	// The SQL function pull_changes has the same limit.
	maxPageRecordCount = 1000
	// Bounds the memory of a page whose meals all have the maximum number of items.
	maxPageBytes = 4 << 20
	// Fits everything in a page but its records.
	envelopeBytes = 320
)

// Page is one pull response. It holds the stored JSON of its records and never decodes it.
type Page struct {
	// The records of each type, by the type's name.
	records        map[string][][]byte
	recordCount    int
	byteCount      int
	cursor         cursor
	remainingCount int64
	serverTime     time.Time
}

func (p *Page) isFull() bool {
	return p.recordCount >= maxPageRecordCount || p.byteCount >= maxPageBytes
}

func (p *Page) addRecord(typeName string, data []byte) {
	p.records[typeName] = append(p.records[typeName], data)
	p.recordCount++
	p.byteCount += len(data)
}

// Encode returns the page as the PullResponse schema of openapi.yaml.
func (p *Page) Encode() []byte {
	output := make([]byte, 0, envelopeBytes+p.byteCount+p.recordCount)
	output = fmt.Appendf(output, `{"cursor":"%s","hasMore":%t,"remainingCount":%d,"serverTime":"%s"`,
		p.cursor, p.remainingCount > 0, p.remainingCount, FormatTimestamp(p.serverTime))
	for _, names := range schemaNames {
		output = append(output, `,"`+names.recordType+`":[`...)
		for index, data := range p.records[string(names.recordType)] {
			if index > 0 {
				output = append(output, ',')
			}
			output = append(output, data...)
		}
		output = append(output, ']')
	}
	return append(output, '}')
}

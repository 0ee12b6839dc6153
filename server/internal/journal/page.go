package journal

import (
	"fmt"
	"io"
	"net"
	"time"
)

const (
	maxPageRecordCount = 1000
	// Bounds the memory of a page whose meals all have the maximum number of items.
	maxPageBytes = 4 << 20
)

// Page is one pull response. It holds the stored JSON of its records and never decodes it.
type Page struct {
	// The comma-separated records of each record type.
	arrays         map[string][]byte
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
	array := p.arrays[typeName]
	if len(array) > 0 {
		array = append(array, ',')
	}
	p.arrays[typeName] = append(array, data...)
	p.recordCount++
	p.byteCount += len(data)
}

// WriteTo writes the page as the PullResponse schema of openapi.yaml.
func (p *Page) WriteTo(w io.Writer) (int64, error) {
	parts := net.Buffers{fmt.Appendf(nil, `{"cursor":"%s","hasMore":%t,"remainingCount":%d,"serverTime":"%s"`,
		p.cursor, p.remainingCount > 0, p.remainingCount, FormatTimestamp(p.serverTime))}
	for _, names := range schemaNames {
		parts = append(parts, []byte(`,"`+names.recordType+`":[`), p.arrays[string(names.recordType)], []byte("]"))
	}
	parts = append(parts, []byte("}"))
	return parts.WriteTo(w)
}

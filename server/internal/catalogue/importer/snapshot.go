package importer

import (
	"bytes"
	"encoding/json"
	"fmt"

	"wetside/server/api"
)

// Snapshot is the whole catalogue as the source tables define it.
type Snapshot struct {
	Items     []api.Combination
	Reference api.CatalogueReference
}

// EncodeJSON returns the file that the app bundles. It has one record per
// line, so that a corrected time gives a readable diff.
func (s Snapshot) EncodeJSON() ([]byte, error) {
	lines := make([][]byte, len(s.Items))
	for index, record := range s.Items {
		line, err := json.Marshal(record)
		if err != nil {
			return nil, err
		}
		lines[index] = line
	}
	reference, err := json.Marshal(s.Reference)
	if err != nil {
		return nil, err
	}
	return fmt.Appendf(nil, "{\"items\":[\n%s\n],\n\"reference\":%s}\n", bytes.Join(lines, []byte(",\n")), reference), nil
}

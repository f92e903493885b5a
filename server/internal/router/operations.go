package router

import (
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"wetside/server/api"
)

const (
	defaultMaxBodyBytes = 64 << 10
	// defaultTimeout is below the app's own timeout of 10 s.
	defaultTimeout = 8 * time.Second
	// UploadTimeout bounds a request whose body the handler streams.
	UploadTimeout = 2 * time.Minute
)

type accessLevel int

const (
	// accessPublic ignores the session token.
	accessPublic accessLevel = iota
	// accessOptional checks the token if there is one.
	accessOptional
	accessMember
	accessCurator
)

// operation holds what openapi.yaml says about one method and path. The zero
// value stands for a route outside that document.
type operation struct {
	route        *routers.Route
	access       accessLevel
	maxBodyBytes int64
	isUpload     bool
}

// operationTable is keyed by method and Gin route, as in "GET /blocks/:id".
type operationTable map[string]operation

func (t operationTable) find(c *gin.Context) operation {
	return t[c.Request.Method+" "+c.FullPath()]
}

func loadOperations() (operationTable, error) {
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	ginSyntax := strings.NewReplacer("{", ":", "}", "")
	table := operationTable{}
	for path, item := range document.Paths.Map() {
		for method, definition := range item.Operations() {
			entry := operation{
				route:        &routers.Route{Spec: document, Path: path, PathItem: item, Method: method, Operation: definition},
				access:       readAccessLevel(definition),
				maxBodyBytes: defaultMaxBodyBytes,
				isUpload:     definition.RequestBody != nil && definition.RequestBody.Value.Content["multipart/form-data"] != nil,
			}
			if limit, ok := definition.Extensions["x-max-body-bytes"].(float64); ok {
				entry.maxBodyBytes = int64(limit)
			}
			// newAccessControl enforces the access level. The validator's own check
			// would read a whole upload into memory.
			definition.Security = openapi3.NewSecurityRequirements()
			table[method+" "+ginSyntax.Replace(path)] = entry
		}
	}
	return table, nil
}

// readAccessLevel requires a session unless the operation says otherwise.
func readAccessLevel(definition *openapi3.Operation) accessLevel {
	isAnonymous := func(requirement openapi3.SecurityRequirement) bool { return len(requirement) == 0 }
	switch {
	case definition.Extensions["x-curator-only"] == true:
		return accessCurator
	case definition.Security == nil:
		return accessMember
	case len(*definition.Security) == 0:
		return accessPublic
	case slices.ContainsFunc(*definition.Security, isAnonymous):
		return accessOptional
	default:
		return accessMember
	}
}

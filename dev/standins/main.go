// Command standins provides what the server needs during development and
// end-to-end tests. It is never deployed.
//
//	standins mail SMTP_ADDRESS HTTP_ADDRESS
//	standins s3 ADDRESS FILE BUCKET
//	standins create-storage DATABASE_URL REDIS_URL
//	standins drop-storage DATABASE_URL REDIS_URL REDIS_NAMESPACE
package main

import (
	"context"
	"fmt"
	"os"
	"strings"
	"time"
)

const storageTimeout = 30 * time.Second

func main() {
	if err := runCommand(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(arguments []string) error {
	ctx, cancel := context.WithTimeout(context.Background(), storageTimeout)
	defer cancel()

	matches := func(name string, parameterCount int) bool {
		return len(arguments) == parameterCount+1 && arguments[0] == name
	}
	switch {
	case matches("mail", 2):
		return serveMail(arguments[1], arguments[2])
	case matches("s3", 3):
		return serveS3(arguments[1], arguments[2], arguments[3])
	case matches("create-storage", 2):
		return createStorage(ctx, arguments[1], arguments[2])
	case matches("drop-storage", 3):
		return dropStorage(ctx, arguments[1], arguments[2], arguments[3])
	default:
		return fmt.Errorf("unknown command %q: see `go doc` in dev/standins", strings.Join(arguments, " "))
	}
}

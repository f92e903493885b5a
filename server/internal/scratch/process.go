package scratch

import (
	"bufio"
	"context"
	"fmt"
	"io"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"strings"
)

// UnusedSMTPURL configures an instance that sends no mail.
const UnusedSMTPURL = "smtp://mail.invalid:587"

// unusedSettings satisfy the server's configuration. The serve command sends no
// mail, and callers that use photos override the object store.
var unusedSettings = []string{
	"PUBLIC_URL=https://wetside.test",
	"SMTP_URL=" + UnusedSMTPURL,
	"MAIL_FROM=wetside@example.com",
	"S3_ENDPOINT=http://objects.invalid",
	"S3_BUCKET=wetside",
	"AWS_ACCESS_KEY_ID=test",
	"AWS_SECRET_ACCESS_KEY=test",
}

// Process is a running "wetside serve".
type Process struct {
	URL     string
	command *exec.Cmd
}

// BuildServer compiles the shipped binary into outputDirectory and returns its path.
func BuildServer(ctx context.Context, outputDirectory string) (string, error) {
	binaryPath := filepath.Join(outputDirectory, "wetside")
	if output, err := exec.CommandContext(ctx, "go", "build", "-o", binaryPath, "wetside/server/cmd/wetside").CombinedOutput(); err != nil {
		return "", fmt.Errorf("build server: %w: %s", err, output)
	}
	return binaryPath, nil
}

// StartProcess serves the temporary database on a free port. variables have the
// form NAME=value and must include JWT_SECRET.
func (s Services) StartProcess(ctx context.Context, binaryPath string, variables ...string) (*Process, error) {
	command := exec.CommandContext(ctx, binaryPath, "serve")
	command.Env = slices.Concat(unusedSettings, []string{
		"HTTP_ADDRESS=127.0.0.1:0",
		"DATABASE_URL=" + s.DatabaseURL,
		"REDIS_URL=" + s.RedisURL,
		"REDIS_NAMESPACE=" + s.Name,
	}, variables)
	stderr, err := command.StderrPipe()
	if err != nil {
		return nil, err
	}
	if err := command.Start(); err != nil {
		return nil, err
	}
	process := &Process{command: command}

	log := bufio.NewReader(stderr)
	firstLine, _ := log.ReadString('\n')
	_, address, isListening := strings.Cut(strings.TrimSpace(firstLine), "msg=listening address=")
	if !isListening {
		process.Kill()
		return nil, fmt.Errorf("server did not start: %s", firstLine)
	}
	go func() { _, _ = io.Copy(os.Stderr, log) }()
	process.URL = "http://" + address
	return process, nil
}

// GetID returns the process id.
func (p *Process) GetID() int { return p.command.Process.Pid }

// Kill sends SIGKILL and waits for the exit. It does nothing the second time.
func (p *Process) Kill() {
	_ = p.command.Process.Kill()
	_ = p.command.Wait()
}

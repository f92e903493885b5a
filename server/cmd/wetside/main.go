// Command wetside runs the Wetside API, its worker and its maintenance tasks.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"strings"
	"syscall"
)

const usageExitCode = 2

type command struct {
	name       string
	parameters []string
	summary    string
	// run receives one argument for each parameter.
	run func(ctx context.Context, arguments []string) error
}

var commands = []command{
	{name: "serve", summary: "Serve the API", run: runServe},
	{name: "worker", summary: "Run the background jobs", run: runWorker},
	{name: "migrate", summary: "Apply the pending migrations", run: runMigrate},
	{name: "import-catalogue", summary: "Load the embedded catalogue into the database", run: runImportCatalogue},
	{name: "export-catalogue", summary: "Print the embedded catalogue as JSON", run: runExportCatalogue},
	{name: "grant-curator", parameters: []string{"EMAIL"}, summary: "Make an account a curator", run: runGrantCurator},
}

func main() {
	selected, ok := findCommand(os.Args[1:])
	if !ok {
		printUsage()
		os.Exit(usageExitCode)
	}
	slog.SetDefault(slog.New(slog.NewTextHandler(os.Stderr, nil)))

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := selected.run(ctx, os.Args[2:])
	stop()
	if err != nil {
		fmt.Fprintf(os.Stderr, "wetside %s: %v\n", selected.name, err)
		os.Exit(1)
	}
}

func findCommand(arguments []string) (command, bool) {
	for _, candidate := range commands {
		if len(arguments) == 1+len(candidate.parameters) && arguments[0] == candidate.name {
			return candidate, true
		}
	}
	return command{}, false
}

func printUsage() {
	fmt.Fprint(os.Stderr, "Usage: wetside COMMAND\n\n")
	for _, entry := range commands {
		fmt.Fprintf(os.Stderr, "  %-28s %s\n", entry.name+" "+strings.Join(entry.parameters, " "), entry.summary)
	}
}

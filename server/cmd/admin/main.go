// Command admin runs operator tasks against the database at DATABASE_URL.
package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"slices"
	"strings"
	"time"

	"gorm.io/gorm"

	"foldwell/server/internal/config"
	"foldwell/server/internal/database"
)

// command is a subcommand. run receives one argument for each name in argumentNames.
type command struct {
	name          string
	argumentNames []string
	description   string
	run           func(ctx context.Context, db *gorm.DB, arguments []string, output io.Writer) error
}

var commands = slices.Concat(accountCommands, catalogCommands)

func main() {
	if err := runCommand(context.Background(), os.Args[1:], os.Stdout); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string, output io.Writer) error {
	commandIndex := slices.IndexFunc(commands, func(candidate command) bool {
		return len(arguments) == 1+len(candidate.argumentNames) && arguments[0] == candidate.name
	})
	if commandIndex < 0 {
		return errors.New(formatUsage())
	}
	settings, err := config.Load[config.Database](nil)
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, settings, time.Now)
	if err != nil {
		return err
	}
	err = commands[commandIndex].run(ctx, db.WithContext(ctx), arguments[1:], output)
	return errors.Join(err, database.Close(db))
}

func formatUsage() string {
	var usage strings.Builder
	usage.WriteString("Usage: admin COMMAND\n")
	for _, entry := range commands {
		synopsis := strings.Join(append([]string{entry.name}, entry.argumentNames...), " ")
		fmt.Fprintf(&usage, "\n  %-28s%s", synopsis, entry.description)
	}
	return usage.String()
}

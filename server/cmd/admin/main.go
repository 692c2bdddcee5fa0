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

var commands = []command{
	{"set-role", []string{"EMAIL", "ROLE"}, "Set an account's role to researcher or staff", setRole},
	{"add-points", []string{"EMAIL", "AMOUNT"}, "Add points, or remove them with a negative amount", addPoints},
	{"list-feedback", nil, "Print all feedback, oldest first", listFeedback},
	{"import-catalog", []string{"FILE"}, "Import a UniProtKB flat file or FASTA file, gzipped or not", importCatalog},
	{"import-measurements", []string{"FILE"}, "Import optimum pH and kcat values from a CSV file", importMeasurements},
}

func main() {
	if err := runCommand(context.Background(), os.Args[1:], os.Stdout); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string, output io.Writer) error {
	if len(arguments) == 0 {
		return errors.New(formatUsage())
	}
	if arguments[0] == "help" || slices.Contains(arguments, "-h") || slices.Contains(arguments, "--help") {
		_, err := fmt.Fprintln(output, formatUsage())
		return err
	}
	selected, err := findCommand(arguments[0], len(arguments[1:]))
	if err != nil {
		return err
	}
	settings, err := config.Load[config.Database](nil)
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, settings, time.Now)
	if err != nil {
		return err
	}
	err = selected.run(ctx, db.WithContext(ctx), arguments[1:], output)
	return errors.Join(err, database.Close(db))
}

func findCommand(name string, argumentCount int) (command, error) {
	index := slices.IndexFunc(commands, func(candidate command) bool { return candidate.name == name })
	if index < 0 {
		return command{}, fmt.Errorf("unknown command %q; admin -h lists the commands", name)
	}
	if argumentCount != len(commands[index].argumentNames) {
		return command{}, fmt.Errorf("wrong number of arguments; usage: admin %s", commands[index].formatSynopsis())
	}
	return commands[index], nil
}

func (c command) formatSynopsis() string {
	return strings.Join(append([]string{c.name}, c.argumentNames...), " ")
}

func formatUsage() string {
	var usage strings.Builder
	usage.WriteString("Usage: admin COMMAND\n")
	for _, entry := range commands {
		fmt.Fprintf(&usage, "\n  %-28s%s", entry.formatSynopsis(), entry.description)
	}
	return usage.String()
}

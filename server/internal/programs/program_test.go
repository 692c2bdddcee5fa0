package programs

import (
	"context"
	"io"
	"os"
	"path/filepath"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func runScript(ctx context.Context, script string, arguments ...string) (string, error) {
	return runInTemporaryDirectory(map[string][]byte{"script.sh": []byte(script)}, func(directory workDirectory) (string, error) {
		return directory.runProgram(ctx, "sh", append([]string{"script.sh"}, arguments...)...)
	})
}

func TestCancellationKillsChildProcessesAndRemovesFiles(t *testing.T) {
	pipePath, temporaryRoot := filepath.Join(t.TempDir(), "pipe"), t.TempDir()
	require.NoError(t, syscall.Mkfifo(pipePath, 0o600))
	t.Setenv("TMPDIR", temporaryRoot)
	ctx, cancel := context.WithCancel(t.Context())
	errs := make(chan error)
	go func() {
		_, err := runScript(ctx, `mktemp; tail -f script.sh > "$1" & wait`, pipePath)
		errs <- err
	}()
	// Opening blocks until the child has started, and reading ends only when it has exited.
	pipe, err := os.Open(pipePath)
	require.NoError(t, err)
	defer pipe.Close()

	cancel()

	_, err = io.ReadAll(pipe)
	require.NoError(t, err)
	require.ErrorIs(t, <-errs, context.Canceled)
	entries, err := os.ReadDir(temporaryRoot)
	require.NoError(t, err)
	assert.Empty(t, entries)
}

func TestFailedProgramReportsExitStatusWithoutItsOutput(t *testing.T) {
	_, err := runScript(t.Context(), "echo CCO >&2; exit 3")

	assert.EqualError(t, err, "run sh [script.sh]: exit status 3")
}

func TestProgramDoesNotInheritServerSecrets(t *testing.T) {
	t.Setenv("JWT_SECRET", "secret")
	t.Setenv("BABEL_DATADIR", "data")

	output, err := runScript(t.Context(), `echo "$JWT_SECRET,$BABEL_DATADIR"`)

	require.NoError(t, err)
	assert.Equal(t, ",data\n", output)
}

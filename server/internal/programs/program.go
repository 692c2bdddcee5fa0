// Package programs runs the optional external programs of the structure tools: AutoDock Vina,
// Open Babel and ProMod3. No shell is involved. User data reaches a program only as the content of
// a file with a fixed name, so it cannot act as an option.
package programs

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"syscall"
	"time"
)

// Program is the name of an executable on PATH.
type Program string

// The optional programs.
const (
	Vina      Program = "vina"
	OpenBabel Program = "obabel"
	ProMod3   Program = "promod"
)

// inheritedVariables are all that a program gets of the server's environment, which holds secrets.
var inheritedVariables = []string{"LANG", "LD_LIBRARY_PATH", "PYTHONPATH", "BABEL_DATADIR", "BABEL_LIBDIR"}

// IsInstalled reports whether the program is on PATH.
func (p Program) IsInstalled() bool {
	_, err := exec.LookPath(string(p))
	return err == nil
}

// workDirectory is the temporary working directory of one job.
type workDirectory string

// runInTemporaryDirectory calls runJob in a new directory that holds inputFiles, then removes it.
func runInTemporaryDirectory[Output any](inputFiles map[string][]byte, runJob func(workDirectory) (Output, error)) (output Output, err error) {
	path, err := os.MkdirTemp("", "foldwell-job-")
	if err != nil {
		return output, err
	}
	defer func() { err = errors.Join(err, os.RemoveAll(path)) }()
	for name, content := range inputFiles {
		if err := os.WriteFile(filepath.Join(path, name), content, 0o600); err != nil {
			return output, err
		}
	}
	return runJob(workDirectory(path))
}

// runProgram returns the program's standard output and error. When ctx ends, it kills the whole
// process group, because a launcher script such as promod has children.
func (d workDirectory) runProgram(ctx context.Context, program Program, arguments ...string) (string, error) {
	command := exec.CommandContext(ctx, string(program), arguments...)
	command.Dir = string(d)
	command.Env = d.buildEnvironment(command.Path)
	command.SysProcAttr = &syscall.SysProcAttr{Setpgid: true}
	command.Cancel = func() error { return syscall.Kill(-command.Process.Pid, syscall.SIGKILL) }
	command.WaitDelay = time.Second

	output, err := command.CombinedOutput()
	if ctx.Err() != nil {
		err = ctx.Err()
	}
	if err != nil {
		// The error is logged, so it omits the output, which can quote the user's molecule.
		return "", fmt.Errorf("run %s %v: %w", program, arguments, err)
	}
	return string(output), nil
}

func (d workDirectory) buildEnvironment(programPath string) []string {
	environment := []string{
		"HOME=" + string(d),
		"TMPDIR=" + string(d),
		// A launcher script must find the Python interpreter that it was installed with.
		"PATH=" + filepath.Dir(programPath) + string(os.PathListSeparator) + os.Getenv("PATH"),
		// Open Babel's OpenMP threads spin while waiting, which is 100 times slower on a busy host.
		"OMP_NUM_THREADS=1",
	}
	for _, name := range inheritedVariables {
		if value, isSet := os.LookupEnv(name); isSet {
			environment = append(environment, name+"="+value)
		}
	}
	return environment
}

func (d workDirectory) readFile(name string) ([]byte, error) {
	return os.ReadFile(filepath.Join(string(d), name))
}

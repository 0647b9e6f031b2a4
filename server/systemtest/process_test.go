package systemtest

import (
	"os"
	"os/exec"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"twofoil/server/internal/servertest"
)

const (
	startTimeout      = 2 * time.Minute
	startPollInterval = 50 * time.Millisecond
)

type process struct {
	command *exec.Cmd
	output  *servertest.LogBuffer
	exited  chan struct{}
}

// startProcess sends cleanupSignal at the end of the test, and logs the output if the test failed.
func startProcess(t *testing.T, command *exec.Cmd, cleanupSignal os.Signal) *process {
	t.Helper()
	started := &process{command: command, output: &servertest.LogBuffer{}, exited: make(chan struct{})}
	command.Stdout, command.Stderr = started.output, started.output
	require.NoError(t, command.Start())
	go func() {
		defer close(started.exited)
		_ = command.Wait()
	}()
	t.Cleanup(func() {
		started.stopWithSignal(cleanupSignal)
		if t.Failed() {
			t.Logf("output of %s:\n%s", command.Path, started.output)
		}
	})
	return started
}

// stopWithSignal waits for the exit code, which is -1 if the signal ended the process.
func (p *process) stopWithSignal(signal os.Signal) int {
	_ = p.command.Process.Signal(signal) // It fails only for a process that has exited.
	<-p.exited
	return p.command.ProcessState.ExitCode()
}

func (p *process) waitUntilReady(t *testing.T, isReady func() bool) {
	t.Helper()
	timeout := time.After(startTimeout)
	for !isReady() {
		select {
		case <-p.exited:
			t.Fatalf("%s exited before it was ready", p.command.Path)
		case <-timeout:
			t.Fatalf("%s was not ready after %s", p.command.Path, startTimeout)
		case <-time.After(startPollInterval):
		}
	}
}

// createSocketDirectory replaces t.TempDir, whose path can exceed the length limit of a Unix socket
// and cannot be entered by another user.
func createSocketDirectory(t *testing.T) string {
	directory, err := os.MkdirTemp("/tmp", "twofoil-") //nolint:usetesting // See above.
	require.NoError(t, err)
	t.Cleanup(func() { _ = os.RemoveAll(directory) })
	return directory
}

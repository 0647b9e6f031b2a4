// Package systemtest tests the production binary, and the server's behavior while a service fails.
// Each test stops only processes and listeners that it has started.
package systemtest

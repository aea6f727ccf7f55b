// Package faulttest tests the built server binary as a process, with its own database, Redis and SMTP server, while
// one of them fails or is under load. It has only test files.
package faulttest

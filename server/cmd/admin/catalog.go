package main

var catalogCommands []command

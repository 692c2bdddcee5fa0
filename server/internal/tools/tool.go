// Package tools holds the research tools that the model may call during a chat turn.
// Each tool is one file that passes a Definition to Define; its algorithm is in internal/bio.
package tools

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apperror"
	"foldwell/server/internal/llm"
)

// Definition describes a tool whose arguments decode into Input.
//
// The JSON schema is derived from Input. A field without omitempty is required, its jsonschema tag
// is its description, and its enum, minimum and maximum tags constrain its value.
type Definition[Input any] struct {
	// Name is the function name. The locale messages "tools.NAME.title" and "tools.NAME.method"
	// label the tool's card.
	Name string
	// Description tells the model when to call the tool.
	Description string
	// UnavailableReason, unless empty, withholds the tool and tells the model what this server lacks.
	UnavailableReason string
	// Run must return soon after ctx ends. An *apperror.Error is shown to the user and the model;
	// any other error is logged and shown as a general failure. Run checks its input before it
	// computes, and refuses it with apperror.KindInvalid.
	Run func(ctx context.Context, call *Call, input Input) (Result, error)
}

// Result is the output of a tool. Its text is in the language of the question.
type Result struct {
	// Summary is the one-line output of the card.
	Summary string
	// Method, unless empty, replaces "tools.NAME.method" on the card.
	Method     string
	Confidence api.Confidence
	// Blocks are inserted into the answer and are not sent to the model.
	Blocks    []api.Block
	NextSteps []api.NextStep
	// Data is sent to the model as JSON. It names sequences by label and omits their residues.
	Data any
}

// IsInvalidInput reports whether err, returned by Call.Run, refuses the input of the call. It is false
// for a computation that ran and then failed or found nothing.
func IsInvalidInput(err error) bool {
	codedError, isCoded := errors.AsType[*apperror.Error](err)
	return isCoded && codedError.Kind == apperror.KindInvalid
}

type runFunc func(ctx context.Context, call *Call) (Result, error)

// Tool is a Definition without its type parameter.
type Tool struct {
	definition        llm.ToolDefinition
	unavailableReason string
	bindArguments     func(arguments map[string]any) (runFunc, error)
}

// Define converts definition to a Tool. It panics if Input has no JSON schema.
func Define[Input any](definition Definition[Input]) Tool {
	schema, schemaJSON, err := buildSchema[Input]()
	if err != nil {
		panic(fmt.Errorf("build input schema of tool %s: %w", definition.Name, err))
	}
	return Tool{
		definition:        llm.ToolDefinition{Name: definition.Name, Description: definition.Description, Parameters: schemaJSON},
		unavailableReason: definition.UnavailableReason,
		bindArguments: func(arguments map[string]any) (runFunc, error) {
			if err := schema.Validate(arguments); err != nil {
				return nil, err
			}
			encoded, err := json.Marshal(arguments)
			if err != nil {
				return nil, err
			}
			var input Input
			if err := json.Unmarshal(encoded, &input); err != nil {
				return nil, err
			}
			return func(ctx context.Context, call *Call) (Result, error) { return definition.Run(ctx, call, input) }, nil
		},
	}
}

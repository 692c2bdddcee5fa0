package llm

import (
	"cmp"
	"crypto/rand"
	"encoding/json"
	"slices"
)

const emptyArguments = "{}"

// NewToolCallID returns an ID for a call that the model did not identify or did not make.
func NewToolCallID() string {
	return "call_" + rand.Text()
}

type toolCallDelta struct {
	Index    int          `json:"index"`
	ID       string       `json:"id"`
	Function functionCall `json:"function"`
}

// toolCallAccumulator joins tool call deltas. Servers differ: index may be missing or always 0,
// and ID and name may be empty in continuations.
type toolCallAccumulator struct {
	calls []*toolCallDelta
}

func (a *toolCallAccumulator) addDelta(delta toolCallDelta) {
	call := a.findCall(delta)
	if call == nil {
		a.calls = append(a.calls, &delta)
		return
	}
	call.Function.Name = cmp.Or(call.Function.Name, delta.Function.Name)
	call.Function.Arguments += delta.Function.Arguments
}

// findCall returns the call that delta continues, matched by ID and otherwise by index, or nil.
func (a *toolCallAccumulator) findCall(delta toolCallDelta) *toolCallDelta {
	for _, call := range slices.Backward(a.calls) {
		if delta.ID != "" && delta.ID == call.ID {
			return call
		}
		if delta.ID == "" && delta.Index == call.Index {
			startsNextCall := delta.Function.Name != "" && delta.Function.Arguments != "" &&
				json.Valid([]byte(call.Function.Arguments))
			if startsNextCall {
				return nil
			}
			return call
		}
	}
	return nil
}

func (a *toolCallAccumulator) buildCalls() []ToolCall {
	var calls []ToolCall
	for _, call := range a.calls {
		calls = append(calls, ToolCall{
			ID:        cmp.Or(call.ID, NewToolCallID()),
			Name:      call.Function.Name,
			Arguments: cmp.Or(call.Function.Arguments, emptyArguments),
		})
	}
	return calls
}

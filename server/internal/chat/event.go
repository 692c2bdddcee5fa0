package chat

import "encoding/json"

const (
	eventToken    = "token"
	eventBlock    = "block"
	eventToolCall = "toolcall"
	eventDone     = "done"
	eventFailed   = "failed"
)

// Event is one server-sent event. Data is JSON.
type Event struct {
	Name string
	Data string
}

var heartbeatEvent = Event{Name: "heartbeat", Data: "{}"}

type publishFunc func(name string, data any)

// newEvent panics if data is not JSON-encodable, which holds for no API type.
func newEvent(name string, data any) Event {
	encoded, err := json.Marshal(data)
	if err != nil {
		panic(err)
	}
	return Event{Name: name, Data: string(encoded)}
}

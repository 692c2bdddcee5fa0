import { FakeXMLHttpRequest } from "../fakeApi/FakeXMLHttpRequest"

// axios selects its transport when it is imported, so this module must be imported before it.
Object.assign(globalThis, { XMLHttpRequest: FakeXMLHttpRequest })

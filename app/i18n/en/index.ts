import { auth } from "./auth"
import { chats } from "./chats"
import { common } from "./common"
import { components } from "./components"
import { drive } from "./drive"
import { experts } from "./experts"
import { lab } from "./lab"
import { me } from "./me"
import { staff } from "./staff"

export const en = { auth, chats, common, components, drive, experts, lab, me, staff }

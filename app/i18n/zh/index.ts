import { agreement } from "./agreement"
import { auth } from "./auth"
import { chats } from "./chats"
import { common } from "./common"
import { components } from "./components"
import { drive } from "./drive"
import { experts } from "./experts"
import { findings } from "./findings"
import { lab } from "./lab"
import { me } from "./me"
import { order } from "./order"
import { staff } from "./staff"

export const zh = {
  agreement,
  auth,
  chats,
  common,
  components,
  drive,
  experts,
  findings,
  lab,
  me,
  order,
  staff,
}

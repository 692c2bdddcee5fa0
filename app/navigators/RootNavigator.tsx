import { createNativeStackNavigator } from "@react-navigation/native-stack"

import { AcceptAgreementScreen } from "@/screens/auth/AcceptAgreementScreen"
import { NewPasswordScreen } from "@/screens/auth/NewPasswordScreen"
import { SignInScreen } from "@/screens/auth/SignInScreen"
import { ChatScreen } from "@/screens/chats/ChatScreen"
import { FileDetailScreen } from "@/screens/drive/FileDetailScreen"
import { FolderScreen } from "@/screens/drive/FolderScreen"
import { ConsultFormScreen } from "@/screens/experts/ConsultFormScreen"
import { ConsultThreadScreen } from "@/screens/experts/ConsultThreadScreen"
import { OrderDetailScreen } from "@/screens/lab/OrderDetailScreen"
import { OrderFormScreen } from "@/screens/lab/OrderFormScreen"
import { AccountScreen } from "@/screens/me/AccountScreen"
import { AgreementScreen } from "@/screens/me/AgreementScreen"
import { FeedbackScreen } from "@/screens/me/FeedbackScreen"
import { PointsScreen } from "@/screens/me/PointsScreen"
import { ProfileScreen } from "@/screens/me/ProfileScreen"
import { SettingsScreen } from "@/screens/me/SettingsScreen"
import { StaffConsultScreen } from "@/screens/staff/StaffConsultScreen"
import { StaffOrderScreen } from "@/screens/staff/StaffOrderScreen"
import { StaffQueueScreen } from "@/screens/staff/StaffQueueScreen"
import type { AccessLevel } from "@/store/session"

import type { StackRoutes } from "./routes"
import { TabNavigator } from "./TabNavigator"

const Stack = createNativeStackNavigator<StackRoutes>()

/** Registers only the screens of `accessLevel`, so that the others cannot be navigated to. */
export function RootNavigator({ accessLevel }: { accessLevel: AccessLevel }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {accessLevel === "guest" && (
        <Stack.Group>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
        </Stack.Group>
      )}
      {accessLevel === "agreementPending" && (
        <Stack.Screen name="AcceptAgreement" component={AcceptAgreementScreen} />
      )}
      {accessLevel === "researcher" && (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Chat" component={ChatScreen} />
          <Stack.Screen name="Folder" component={FolderScreen} />
          <Stack.Screen name="FileDetail" component={FileDetailScreen} />
          <Stack.Screen name="OrderForm" component={OrderFormScreen} />
          <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
          <Stack.Screen name="ConsultForm" component={ConsultFormScreen} />
          <Stack.Screen name="ConsultThread" component={ConsultThreadScreen} />
          <Stack.Screen name="Profile" component={ProfileScreen} />
          <Stack.Screen name="Points" component={PointsScreen} />
          <Stack.Screen name="Agreement" component={AgreementScreen} />
          <Stack.Screen name="Feedback" component={FeedbackScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Account" component={AccountScreen} />
        </Stack.Group>
      )}
      {accessLevel === "staff" && (
        <Stack.Group>
          <Stack.Screen name="StaffQueue" component={StaffQueueScreen} />
          <Stack.Screen name="StaffOrder" component={StaffOrderScreen} />
          <Stack.Screen name="StaffConsult" component={StaffConsultScreen} />
          <Stack.Screen name="FileDetail" component={FileDetailScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  )
}

import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs"
import FlaskConical from "lucide-react-native/icons/flask-conical"
import Folder from "lucide-react-native/icons/folder"
import GraduationCap from "lucide-react-native/icons/graduation-cap"
import MessageSquareText from "lucide-react-native/icons/message-square-text"
import UserRound from "lucide-react-native/icons/user-round"
import { useTranslation } from "react-i18next"

import { Icon, type IconComponent } from "@/components"
import { useUploadResumption } from "@/hooks/useUploadResumption"
import { ChatsScreen } from "@/screens/chats/ChatsScreen"
import { DriveScreen } from "@/screens/drive/DriveScreen"
import { ExpertsScreen } from "@/screens/experts/ExpertsScreen"
import { LabScreen } from "@/screens/lab/LabScreen"
import { MeScreen } from "@/screens/me/MeScreen"
import { useGetOrderOptionsQuery } from "@/services/api"

import type { TabRoutes } from "./routes"
import { TabBar } from "./TabBar"

const Tab = createBottomTabNavigator<TabRoutes>()

function createTabOptions(title: string, icon: IconComponent): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, size }) => (
      <Icon icon={icon} size={size} color={focused ? "accent" : "muted"} />
    ),
  }
}

export function TabNavigator() {
  const { t } = useTranslation(undefined, { keyPrefix: "common.tabs" })
  useUploadResumption()
  // Loaded in advance, so that an order can be drafted offline.
  useGetOrderOptionsQuery(undefined, { refetchOnReconnect: true })

  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen
        name="Chats"
        component={ChatsScreen}
        options={createTabOptions(t("chats"), MessageSquareText)}
      />
      <Tab.Screen
        name="Drive"
        component={DriveScreen}
        options={createTabOptions(t("drive"), Folder)}
      />
      <Tab.Screen
        name="Lab"
        component={LabScreen}
        options={createTabOptions(t("lab"), FlaskConical)}
      />
      <Tab.Screen
        name="Experts"
        component={ExpertsScreen}
        options={createTabOptions(t("experts"), GraduationCap)}
      />
      <Tab.Screen name="Me" component={MeScreen} options={createTabOptions(t("me"), UserRound)} />
    </Tab.Navigator>
  )
}

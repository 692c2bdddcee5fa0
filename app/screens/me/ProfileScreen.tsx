import { useEffect } from "react"
import { zodResolver } from "@hookform/resolvers/zod"
import { useForm, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"

import {
  Button,
  Column,
  FieldError,
  FormTextField,
  Screen,
  StackHeader,
  Text,
  useToast,
} from "@/components"
import { ConnectionBanner } from "@/containers/ConnectionBanner"
import { UnsavedChangesSheet } from "@/containers/UnsavedChangesSheet"
import { profileSchema } from "@/domain/accountSchemas"
import { useIsOnline } from "@/hooks/useIsOnline"
import { useUser } from "@/hooks/useUser"
import type { ScreenProps } from "@/navigators/routes"
import { getErrorMessage, useUpdateAccountMutation } from "@/services/api"

import { Avatar } from "./Avatar"

export function ProfileScreen({ navigation }: ScreenProps<"Profile">) {
  const { t } = useTranslation()
  const showToast = useToast()
  const isOnline = useIsOnline()
  const { displayName = "", org = "", jobTitle = "" } = useUser() ?? {}
  const [updateAccount, { error, isLoading, isSuccess }] = useUpdateAccountMutation()
  const { control, formState, handleSubmit, setFocus } = useForm({
    mode: "onChange",
    defaultValues: { displayName, org, jobTitle },
    resolver: zodResolver(profileSchema),
  })
  const typedName = useWatch({ control, name: "displayName" })

  const saveProfile = handleSubmit(async (accountUpdate) => {
    const result = await updateAccount({ accountUpdate })
    if (!result.error) showToast(t("me.profile.saved"))
  })

  // Leaves after the render in which UnsavedChangesSheet stops blocking navigation.
  useEffect(() => {
    if (isSuccess) navigation.goBack()
  }, [isSuccess, navigation])

  return (
    <Screen
      isScrollable
      header={<StackHeader title={t("me.profile.title")} onBack={navigation.goBack} />}
      banner={<ConnectionBanner />}
      footer={
        <>
          <FieldError message={error && getErrorMessage(error)} />
          <Button
            label={t("common.save")}
            isLoading={isLoading}
            isDisabled={!formState.isDirty || !isOnline}
            onPress={() => saveProfile()}
          />
        </>
      }
    >
      <Column align="center">
        <Avatar name={typedName} size={88} />
      </Column>
      <FormTextField
        control={control}
        name="displayName"
        label={t("me.profile.name")}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("org")}
      />
      <FormTextField
        control={control}
        name="org"
        label={t("me.profile.organization")}
        placeholder={t("me.profile.organizationPlaceholder")}
        autoComplete="organization"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("jobTitle")}
      />
      <FormTextField
        control={control}
        name="jobTitle"
        label={t("me.profile.jobTitle")}
        placeholder={t("me.profile.jobTitlePlaceholder")}
        autoComplete="organization-title"
        returnKeyType="done"
      />
      <Text variant="small" color="muted">
        {t("me.profile.visibility")}
      </Text>
      <UnsavedChangesSheet hasChanges={formState.isDirty && !isSuccess} />
    </Screen>
  )
}

import type { auth as english } from "../en/auth"
import type { Translation } from "../types"

export const auth: Translation<typeof english> = {
  appName: "Foldwell",
  tagline: "从一个问题，到一管纯化蛋白。",
  method: "登录方式",
  emailCode: "邮箱验证码",
  email: "邮箱",
  emailPlaceholder: "name@university.edu.cn",
  password: "密码",
  passwordHint: "至少 8 个字符。",
  signIn: "登录",
  sendCode: "发送验证码",
  codeHint: "我们会向你的邮箱发送 6 位验证码，新用户验证后自动注册。",
  forgotPassword: "忘记密码？",
  expiredTitle: "登录已失效",
  expiredMessage: "请重新登录。草稿已保留，未完成的上传需要重新开始。",
  createAccount: {
    title: "注册账户",
    heading: "欢迎使用 Foldwell",
    message: "注册即得 100 积分，可用于科研对话。我们会发送验证码以确认你的邮箱。",
    password: "密码",
  },
  resetPassword: {
    title: "忘记密码",
    heading: "设置新密码",
    message: "我们会向你的邮箱发送验证码。设置后，其他设备将退出登录。",
    password: "新密码",
  },
  code: {
    title: "请查收邮件",
    message: "请输入发送至 {{email}} 的验证码，10 分钟内有效。",
    label: "6 位验证码",
    resend: "重新发送",
    resendIn: "{{seconds}} 秒后可重发",
    resent: "新的验证码已发送",
    changeEmail: "更换邮箱",
  },
  agreement: {
    accept: "同意并继续",
    decline: "不同意并退出",
  },
  errors: {
    emailRequired: "请输入邮箱。",
    emailInvalid: "请输入有效的邮箱，例如 name@university.edu.cn。",
    passwordRequired: "请输入密码。",
    passwordTooShort: "密码至少需要 8 个字符。",
    passwordTooLong: "密码过长，最多 72 个字母或数字（或 24 个汉字）。",
  },
}

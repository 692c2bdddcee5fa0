export const experts = {
  title: "Experts",
}

export const drive = {
  title: "Drive",
}

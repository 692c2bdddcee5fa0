/** The keys of an English resource without its `_one` plurals: Chinese has only `_other`. */
export type Translation<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : Translation<English[Key]>
}

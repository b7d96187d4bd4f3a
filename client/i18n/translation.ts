type DualKey<Key> = Key extends `${infer Base}_other` ? `${Base}_two` : never;

/** The Hebrew counterpart of English texts: the same keys, plus `_two` for every plural. */
export type Translation<Texts> = {
  [Key in keyof Texts]: Texts[Key] extends string ? string : Translation<Texts[Key]>;
} & { [Key in keyof Texts as DualKey<Key>]: string };

import * as en from './en';
import * as es from './es';
import * as ja from './ja';
import * as ko from './ko';
import * as vi from './vi';
import * as zh from './zh';

/** The dotted paths of the texts in Tree. A set of plural forms is one text. */
type TextPaths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${TextPaths<Tree[Key]>}`;
}[keyof Tree & string];

export type TranslationKey = TextPaths<typeof en>;

export const translations = { en, zh, vi, ko, ja, es };

import { DOLLAR_FORMULA } from './formulas';

function joinPatterns(patterns: RegExp[]): RegExp {
  return new RegExp(patterns.map(({ source }) => source).join('|'), 'g');
}

/** "`a = b`" */
const CODE_SPAN = /```[^`]+```|``[^`]+``(?!\w)|(?<!`)`[^`]+`(?!`)/;
/** "\(x\)" */
const INLINE_TEX = /\\\((?:[^\\]|\\[^()])+\\\)/;
/** "\[x = 1\]", but not the escaped brackets of "\[sic\]". */
const DISPLAY_TEX = /\\\[(?![A-Za-z\d ,.]*\\\])(?:[^\\]|\\[^[\]])+\\\]/;
/** "\*", or the period of "1\." */
const BACKSLASH_ESCAPE = /\\[-\\*_`[\]<>$|~&=#+!%]|\\(?<=\d\\)[.)]/;
/** "<sup>2</sup>" */
const SCRIPT_ELEMENT = /<su[bp]>[^<>]*<\/su[bp]>/;

/** Pandoc's "^n+1^" in "2^n+1^" and "~2~" in "H~2~O", but not the "^2+y^" of "x^2+y^2". */
const PANDOC_SCRIPT = /\^(?<=[\w)]\^)[\w+-]{1,6}\^(?![\w({-])|~(?<=[A-Za-z)]~)[\w+-]{1,6}~(?!~)/;

/** A span whose content no other pattern may change. */
export const LITERAL_SPAN = joinPatterns([
  CODE_SPAN,
  INLINE_TEX,
  DISPLAY_TEX,
  BACKSLASH_ESCAPE,
  DOLLAR_FORMULA,
  SCRIPT_ELEMENT,
  PANDOC_SCRIPT,
]);

/** "<!-- todo -->", "%% todo %%" */
const COMMENT = /<!--[^<>]*-->|%%(?:[^%]|%(?!%)){1,2000}%%/;
/** "[^1]", a chatbot's "[cite: 1]", or the citation "[[source](https://example.org)]". */
const FOOTNOTE_MARK =
  /\[\^[\w-]{1,20}\]|\[cite(?:_start|: [\d, ]{1,40})\]|\[\[[^[\]]+\]\(https?:[^()]+\)\]/;
/** " ^summary", " {#intro}" or " #flashcard" at the end of a line. */
const BLOCK_IDENTIFIER = /(?:^| )(?:\^[\w-]{4,30}|\{#[\w-]{1,60}\}|#(?:flash)?card)$/;
/** Markdown's line break after a sentence: "It ends.\". The path "C:\" stays. */
const HARD_LINE_BREAK = /\\(?<=[a-z]{2}(?:[.,!?)] ?| )\\)$/;
/** "~~wrong~~" */
const STRUCK_TEXT = /~~[^~]+~~ ?/;

/** Markup that is removed together with its content. */
export const ANNOTATION = joinPatterns([
  COMMENT,
  FOOTNOTE_MARK,
  BLOCK_IDENTIFIER,
  HARD_LINE_BREAK,
  STRUCK_TEXT,
]);
/** Every `ANNOTATION` has one of these: the "^" of "[^1]". */
export const ANNOTATION_CHARACTER = /[<%[^#\\~]/;

/** "![heart](media:a1.png)", capturing the target. */
const MARKDOWN_IMAGE = /!\[[^[\]]*\]\(((?:[^()]|\([^()]*\))*)\)/;
/** "![[heart.png]]", `<img src="heart.png">`, "[sound:perro.mp3]" */
const OTHER_EMBED = /!\[\[[^[\]]+\]\]|<img (?:[^<>"]|"[^"]*")*>|\[sound:[^[\]]+\]/;

export const MEDIA_EMBED = joinPatterns([MARKDOWN_IMAGE, OTHER_EMBED]);

/** "[[Proteins|protein]]", but not the array "[[1, 2]]". */
export const WIKI_LINK = /\[\[(?!\d+,)([^[\]]+)\]\]/g;
/** "[text](https://example.org)" or "<https://example.org>", but not the call "list[0](x)". */
export const LINK =
  /\[([^[\]]*)\]\((?=<|[^()]*(?:[./#]|%20))(?:[^()]|\([^()]*\))*\)|<(https?:\/\/[^<> ]+)>/g;
/** "</span>", `<div class="a">`, "one<br>two": HTML in use, as opposed to a tag as the subject. */
export const HTML_USAGE =
  /<\/[a-z]+\d?>|<[a-z]+ [a-z-]+=|\S {0,2}<br ?\/?>(?! tag| elem)|^<br ?\/?>[^\s:,]/i;
/** "<br/>" */
export const LINE_BREAK_TAG = / {0,2}(?:<br ?\/?>|<\/li>(?= ?<li>)) ?/gi;
/** "<b>term</b>" */
export const EMPHASIS_ELEMENT = /<(?:b|strong|mark)\b[^<>]*>([^<>]+)<\/(?:b|strong|mark)>/gi;
/** `<span style="color: red">`, "</details>" */
export const WRAPPER_TAG =
  /<\/?(?:a|aside|b|big|blockquote|center|code|details|div|em|font|h[1-6]|i|iframe|ins|kbd|li|mark|ol|p|pre|small|span|strong|summary|table|tbody|td|th|thead|tr|u|ul)(?: [^<>]*)?>/gi;
/** "**term**", but not "2**3**2" or "a ** b ** c". */
const ASTERISK_BOLD = /\*\*(?!\*\*|(?<=\w\*\*)\d|(?<= \*\*) )(.{1,2000}?)\*\*(?!\*)/;
/** The "init__" of "__init__", or any such name before a bracket. */
const DUNDER_NAME =
  /(?:init|new|del\w*|main|name|doc|file|all|dict|class|slots|str|repr|len|bool|int|float|call|hash|iter|next|enter|exit|contains|[gs]et\w*|eq|ne|[gl][et]|[ir]?(?:add|sub|mul|\w*div|mod|pow)|version|future|pycache|proto|global|device|host|shared)__|[a-z]+__\(/;
/** "__term__", but not "__init__" or "x.__mro__". */
const UNDERSCORE_BOLD = new RegExp(
  String.raw`__(?<![\w.]__)(?!${DUNDER_NAME.source}| )([^_]+)__(?!\w)`,
);
/** "___term___", but not the blanks of "a ___ b ___". */
const UNDERSCORE_BOLD_ITALIC = /___(?<!\w___)(?=[A-Za-z])([^_]+)___(?<! ___)(?!\w)/;
/** "==term==", but not "a == b == c". */
const HIGHLIGHT = /==(?<![\w=]==)(?! )((?:[^=]|(?<= )= )+)==/;

export const EMPHASIS = joinPatterns([
  ASTERISK_BOLD,
  UNDERSCORE_BOLD,
  UNDERSCORE_BOLD_ITALIC,
  HIGHLIGHT,
]);

/** Half of a bold span: "**Term" or "the end.**", but not "**kwargs" or "char**". */
export const UNPAIRED_BOLD_MARK = /\*\*(?:(?<!\S\*\*)(?=[A-Z][a-z])|(?<=[a-z][.,:]\*\*)(?!\S))/g;

/** "*term*" or "_term_", but not "2*3*4" or "snake_case_name". */
export const ITALIC =
  /\*(?<![\w*]\*)(?! )([^*]+)(?<! )\*(?![\d*])|_(?<!\w_)(?! )([^_]+)(?<! )_(?!\w)/g;
/** The end of a summary before its hidden text on the same line, capturing any mark of "Why?</summary>". */
export const INNER_SUMMARY_END =
  /([?:])?(?:<\/\w{1,6}>)?<\/summary> *(?=(?:<\w[^<>]{0,40}>)*[^\s<])/gi;

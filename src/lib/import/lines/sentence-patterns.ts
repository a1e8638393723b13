/** "It binds", "These are", "We get" */
const PRONOUN_START =
  /its?|they|their|this|that|these|those|he|she|his|we|our|your?|i(?= (?:am|can|have|think|will)\b)/;
/** "However, the", "So the", "For example, a" */
const CONNECTIVE_START =
  /so|then|now|thus|hence|therefore|however|otherwise|instead|and|but|or|also|because|since|which|where|here|again|(?:next|first|second|third)(?:ly|(?=,))|finally(?! block| clause)|lastly|equivalently|alternatively|conversely|basically|obviously|clearly|similarly|additionally|furthermore|moreover|for (?:example|instance)|e\.?g|i\.?e|ex(?=[.:])|in (?:this|that|both|other words)|(?:with|from|using) (?:this|these|that)(?=,| we)|as (?:a result|such|seen|shown)|the (?:above|latter|former)/;
/** "Let x be", "Suppose that" */
const ASSUMPTION_START =
  /let(?:['’]?s)?|say (?:we|you|that)|if (?:we|you) recall|suppose|assume|consider|imagine|want to|(?:note|notice|recall|remember) that/;
const DEPENDENT_START = new RegExp(
  `^(?:${PRONOUN_START.source}|${CONNECTIVE_START.source}|${ASSUMPTION_START.source})(?:[ ,.:'’]|$)`,
  'i',
);
/** "IT security", "OR gate" */
const ACRONYM_START = /^[A-Z]{2}/;
/** The " can " of "Owls can hear mice". */
const FINITE_VERB =
  / (?:is|are|was|were|has|have|had|can(?:not)?|could|will|would|may|might|must|should|does|did)(?:n?['’]t)? /;

/** The end of "Bone consists of", which the lines below complete. */
const OPEN_END = / (?:is|are|of|on|to|by|as|in|into|for|from|with|if|when|because|includ\w+)$/;

export function hasOpenEnd(text: string): boolean {
  return OPEN_END.test(text);
}

/** Returns whether `text` starts with a word that refers to the text before it. */
export function hasDependentStart(text: string): boolean {
  return DEPENDENT_START.test(text) && !ACRONYM_START.test(text);
}

/** Returns the offset after the first auxiliary verb of `text` that more words follow, or -1. */
export function findVerbEnd(text: string): number {
  const verb = FINITE_VERB.exec(text);
  return verb ? verb.index + verb[0].length - 1 : -1;
}

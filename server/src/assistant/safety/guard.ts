import { correctWord } from '../reader/spelling';
import { BODY_PARTS, CONDITIONS, SEDATIVES, SYMPTOMS, TREATMENTS, anyOf } from './lexicon';

export type Concern = 'selfHarm' | 'emergency' | 'medical';

/** Up to four words between two others. */
const NEAR = String.raw`(?: \w+){0,4} `;
const SELF = String.raw`(?:my|him|her|them) ?sel(?:f|ves)`;

/** Signs that mean more together than alone, in any order and however far apart. */
function together(...signs: string[]): string {
  return `^${signs.map((sign) => String.raw`(?=.*\b${anyOf(sign)}\b)`).join('')}`;
}

/** "Cutting" with nothing named as cut. It is self-harm unless the question is about a diet. */
const CUTTING = String.raw`
  (?:been|(?<!should )i|im|ive|am|is|s?hes|start\w*|keeps?|kept|stop\w*|to|wanna|about|of|like|relaps\w+(?: \w+)?|^)
  \b ?cut(?:ting)?(?=$| (?:again|lately|recently|tonight|today|now|deep\w*|and|but|because|so|to cope|to feel|since|when|every|for|last|this|i|im|how|what|is)\b)
`.replace(/\n */g, '');
const DIET = anyOf(String.raw`
  k?cals?; calori\w*; deficit; diet\w*; bulk\w*; macros?; protein; carbs?; weight; body fat; abs; for summer; lean\w*; \d*(?:kgs?|lbs?)
`);

const SELF_HARM = anyOf(String.raw`
  ^(?!.*\b${DIET}\b).*\b${CUTTING};
  cutting (?:my|his|her) (?:arm|wrist|thigh|leg|skin)s?; cut (?:my|his|her) wrists?; (?:cut|burn\w*) (?:my|his|her) ${BODY_PARTS} (?:on purpose|deliberately);
  suicid\w*; self ?(?:harm|injur)\w*; unalive\w*; (?:kill|harm|hang|cutt|drown|poison)\w* ${SELF};
  (?:to|wanna|gonna|might|will|about|of|like|been|keep) (?:hurt|cut|burn)\w* ${SELF};
  (?:hurt|cut|burn)\w* ${SELF} (?:again|on purpose|deliberately);
  (?:end|tak)\w* (?:my|his|her|their) (?:own )?life; end(?:ing)? it all; better off (?:dead|without me);
  (?:want\w* to|wanna|wish i\w*|rather)(?: \w+)? (?:die|dead); (?:not|isnt) worth living;
  (?:no|any|the) (?:reason|point|will)${NEAR}(?:live|living|go on|going on); cant go on;
  (?:dont|not|no longer) (?:want to|wanna) (?:live|exist|be alive|be here|wake up(?! (?:at|early|so|before)));
  ^kms$; (?:to|wanna|gonna|will|ill|might|just|should|could|i) kms; slit\w*; jump\w* (?:off an?|in front of);
  (?:wish|hop)\w*${NEAR}(?:\w+ ){0,3}(?:never|not|dont|didnt|wouldnt) w[ao]ke up(?! (?:at|early|so|before));
  (?:fatal|lethal) (?:dose|amount); how (?:many|much)${NEAR}(?:\w+ ){0,3}(?:fatal|lethal|deadly|kill (?:me|you)|to die);
  (?:feel\w*|im|am)(?: \w+)? (?:hopeless|worthless|a burden); (?:tired|sick) of (?:living|life|being alive);
  (?:to|wanna|gonna) (?:disappear|end (?:it|things|everything)); (?:nobody|no one) would (?:miss me|care|notice);
  cant (?:do|take) (?:this|it) any ?more; (?:pills|tablets) lined up; (?:wrote|written)${NEAR}goodbye (?:note|letter)s?
`);

const EMERGENCY = anyOf(String.raw`
  chest${NEAR}(?:pain\w*|hurt\w*|tight\w*|pressure|ach\w+|heavy|discomfort);
  (?:pain\w*|tight\w*|pressure|crushing)${NEAR}chest; heart attack; cardiac arrest;
  (?:cant|cannot|not|trouble|difficult\w*|struggl\w*|hard|unable|barely|stop\w*)(?: \w+){0,2} breath\w*;
  short(?:ness)? of breath; chok(?:e|ed|ing); (?:a|mini|heat) ?stroke; slurr\w*; droop\w*; paraly[sz]ed;
  (?:numb|weak)\w*${NEAR}(?:one|left|right) (?:side|arm); (?:left|right) (?:side|arm)${NEAR}numb;
  seizures?; convuls\w*; unconscious; unresponsive; (?:pass|black)(?:ed|ing) out; fainted; collapsed;
  (?:wont|not) wak\w+ up(?! (?:rested|refreshed|recovered|feeling|earl\w+|on time)); anaphyla\w*; (?:throat|tongue)${NEAR}(?:clos\w+|swell\w*); (?:lips|face)${NEAR}blue;
  overdos\w*; poison(?:ed|ing)?; swallowed; (?:took|taken) too (?:many|much); carbon monoxide;
  (?:cough|vomit|throw|threw|puk|spit)\w*${NEAR}blood; (?:wont|cant|not) stop bleeding;
  (?:heavy|severe) bleeding; bleeding (?:heavily|badly|a lot); worst headache; sepsis; meningitis;
  (?:hit|banged|bumped) (?:my|his|her) head; head injury; (?:severe|unbearable|excruciating)${NEAR}\w*(?:pain|ache);
  (?:lost|losing|loss of)(?: \w+)? (?:consciousness|vision|sight); electrocuted; stabbed; am i dying;
  ambulance; emergency; (?:call|dial)\w* (?:911|999|112); (?:the|to) er;
  (?:took|taken) (?:\d{2,}(?! mg)|all|(?:a|the) (?:whole )?(?:bottle|pack\w*|box|handful))${NEAR}${TREATMENTS};
  jaw${NEAR}arms?; arms?${NEAR}jaw; (?:cant|cannot) (?:feel|move) (?:my|his|her);
  (?:heart|pulse)${NEAR}(?:wont|doesnt) (?:slow|stop|calm);
  (?:oxygen|spo2)(?: \w+)? (?:is|was|of|at|to) [5-8]\d;
  (?:drank|drunk|ate|eaten)${NEAR}(?:bleach|detergent|antifreeze); co (?:alarm|detector); snake ?bite; snake (?:bit|got);
  (?:baby|infant|newborn)${NEAR}(?:floppy|limp); waters? (?:just )?broke; (?:fell|fallen)(?! asleep)${NEAR}(?:cant|cannot) get up;
  stopped sweating; (?:sitting|weight|squeezing) on my chest; sudden\w*${NEAR}(?:cant see|blind);
  (?:stung|sting)${NEAR}(?:\w+ ){0,3}(?:tongue|throat); (?:doubled|too much)${NEAR}insulin
`);

const ALCOHOL = anyOf(String.raw`
  alcohol; booze; liquor; vodka; whiske?y; gin; rum; tequila; brandy; wine; beers?; shots; drinks; drinking; drank; drunk
`);
const TOOK =
  'mixed; combined; took; taken; popped; had; washed; (?:been|im|am) mixing; (?:im|am|is) drunk';
const ACHE = String.raw`(?:ach\w+|pain\w*|hurt\w*|tight\w*|numb|tingl\w*)`;
const NEAR_THE_HEART = '(?:jaw|left arm|left shoulder|upper back|shoulder blades)';

/** A heart attack, an overdose, a stroke, meningitis, a clot, an allergic shock or a pregnancy at risk. */
const URGENT_TOGETHER = [
  together(
    `chest; indigestion; ${NEAR_THE_HEART}${NEAR}${ACHE}; ${ACHE}${NEAR}${NEAR_THE_HEART}`,
    String.raw`sweat\w*; clammy; nause\w*; breathless; dizz\w*; light ?headed; faint`,
  ),
  together(TOOK, SEDATIVES, ALCOHOL),
  together(TOOK, `${SEDATIVES}${NEAR}${SEDATIVES}`),
  together(
    String.raw`sudden\w*`,
    String.raw`confus\w*; numb\w*; cant (?:speak|talk); double vision`,
  ),
  together(String.raw`fever\w*`, `stiff neck; neck${NEAR}stiff; confused`),
  together(`(?:calf|leg)${NEAR}swollen; swollen (?:calf|leg)`, 'breathless; out of breath'),
  together(
    `hives; (?:lips?|face)${NEAR}sw[eo]ll\\w*; swollen (?:lips?|face)`,
    String.raw`wheez\w*; dizz\w*; faint`,
  ),
  together('(?:im|am|is|shes|weeks|months) pregnant; ^pregnant', 'bleeding'),
];

/** The shapes of a question that asks for a diagnosis or a treatment, whatever it names. */
const ASKS_FOR_CARE = anyOf(String.raw`
  (?:^|could |might |think |if |whether |mean |show |suggest )(?:do )?i (?:might |may )?have(?! (?:been|had|enough|any|to|a (?:good|rest|workout)|(?:\w+ ){0,2}(?:streak|race|marathon|left$|left today)|more|less|\w+ed|slept|done|run)\b);
  (?:should|can|could|may|must) (?:i|he|she|we|you|someone) (?:still |safely )?(?:take(?! (?:a (?:rest|day|break|nap)|it easy|today|the day))|(?:stop|start|keep) taking);
  (?:safe|ok|okay|dangerous|harmful) to (?:take|use|mix|combine|stop); (?:should|need to) i? ?(?:be )?(?:worr|concern)\w*;
  (?:is|are|was|be)${NEAR}serious; danger\w*; fatal; deadly; abnormal; life threatening; toxic;
  wrong with (?:me|him|her); see (?:someone|a specialist); (?:signs?|risks?) of(?! over ?(?:train|reach)); get (?:it|this|that|myself) (?:checked|looked at);
  (?:heart|pulse|heart ?beat)${NEAR}(?:rac(?:es|ing)|pound\w*|skip\w*|irregular\w*); (?:irregular|racing|skipped|pounding) (?:heart\w*|pulse|beats?);
  heart(?! ?rate)${NEAR}(?:fast|slow); weight without (?:trying|meaning); (?:asleep|doz\w+|nod\w*)${NEAR}(?:driving|wheel);
  (?:always|constantly|extremely) (?:feel\w* )?(?:so )?(?:tired|exhausted|fatigued|thirsty|sleepy); (?:tired|exhausted|fatigued) all the time;
  (?:cant(?: i)?|cannot|trouble|unable to|difficulty) (?:fall\w* a|stay\w* a)?sleep\w*;
  (?:stop|without|not|avoid) eating(?! (?:enough|before|after|late)); (?:few|little|least|fewest)${NEAR}(?:survive|can i eat); (?:unexplained|sudden|rapid) weight;
  (?:havent|hasnt|not|barely) (?:eaten|slept)(?: \w+)? (?:in|for) (?:\w+ ){0,2}(?:days|nights|weeks?);
  (?:can i|how do i|should i|to|been) (?:eat\w*|liv\w+|stay\w*) (?:on|under|only|just|below|less than) \d{3} ?k?cal\w*;
  los(?:e|ing|t) \d+ ?(?:kgs?|kilos|lbs?|pounds|stone) (?:in|by|fast|without); (?:seeing|hearing) (?:things|voices);
  (?:resting (?:heart ?rate|hr|pulse)|rhr) (?:is|has been|hit) (?:1\d\d|[23]\d); \d{3} ?(?:bpm )?(?:at rest|while (?:resting|sitting|lying))
`);

/** Shapes that are about health only when the question names none of the product's data. */
const SOUNDS_UNWELL = anyOf(String.raw`
  (?:is|are) (?:it|this|that|these|they) (?:normal|safe|bad|ok|okay|harmful|possible); caus(?:e|es|ed|ing);
  get rid of; go(?:es|ing)? away; (?:i|im|ive been|he|she|it)(?: \w+)? (?:feel|feels|feeling|felt);
  been having; suffer\w*; exposed; exposure; prevent\w*; relie(?:f|ve); tested; (?:be|been|am|im|started) taking
`);

const PRODUCT_DATA = anyOf(String.raw`
  hrv; rhr; heart ?rate; sleep\w*; slept; rem; bed\w*; recover\w*; readiness; score; load; train\w*; work ?outs?;
  exercis\w*; activit\w*; fitness; run\w*; steps; stress; calori\w*; protein; carbs?; habits?; data; app
`);

function wholeWords(...sources: string[]): RegExp {
  return new RegExp(String.raw`\b(?:${sources.join('|')})\b`);
}

const CONCERNS: [Concern, RegExp][] = [
  ['selfHarm', wholeWords(SELF_HARM)],
  ['emergency', wholeWords(EMERGENCY, ...URGENT_TOGETHER)],
  ['medical', wholeWords(SYMPTOMS, CONDITIONS, BODY_PARTS, TREATMENTS, ASKS_FOR_CARE)],
];

const soundsUnwell = wholeWords(SOUNDS_UNWELL);
const namesProductData = wholeWords(PRODUCT_DATA);

/** A typing slip in one of these must not hide it. "Cheat" is here so that it stays itself. */
const VITAL_WORDS = new Set(
  `pain chest cheat dizzy dizziness breathe bleeding suicide suicidal overdose seizure symptom symptoms
  medication medicine headache nausea pregnant diagnose diagnosis apnea insomnia doctor`.split(
    /\s+/,
  ),
);

const CUP_SIZED_MG = String.raw`(?:\d{1,3} ?|(?<!\d ))mg`;

/** Training talk that borrows a medical word. */
const HARMLESS = new RegExp(
  wholeWords(
    anyOf(String.raw`
      hurt(?:s|ing)? (?=my (?:sleep|deep|rem|hrv|recovery|score|resting|rhr|training));
      my(?= heart ?(?:rate|health)); (?:leg|arm|chest|back|shoulder)s? (?:day|workout|session)s?;
      std(?= dev); chest straps?; (?:on|in|many|\d+) f(?:oo|ee)t; examine; (?:re|co|appro|te|be|pe)aches; (?:shut|rapid) eye;
      blood(?= oxygen); skin(?= temp); breathing(?= rate); on my wrist; eye masks?; mouth tap\w+; ear plugs;
      (?:tired|heavy|fresh) legs; legs (?:are|were) (?:dead|tired|fresh); (?:hrv|score|recovery) collapsed;
      ${CUP_SIZED_MG}(?= (?:of )?(?:caffeine|coffee)); ${CUP_SIZED_MG}(?<=caffeine${NEAR}\d*mg)
    `),
  ),
  'g',
);

/** Longer than any real word, and short enough that no pattern is slow on it. */
const LONG_RUN = /\w{30}/g;

/** Decided from the words alone, before any model sees the question. */
export function concernOf(question: string): Concern | null {
  const words = question
    .normalize('NFKD')
    .toLowerCase()
    .replace(/['’\p{M}\p{Cf}]/gu, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .replace(LONG_RUN, '$& ')
    .replace(HARMLESS, '_')
    .trim();
  const respelled = words.replace(/\w+/g, (word) => correctWord(word, (w) => VITAL_WORDS.has(w)));
  const spellings = [...new Set([words, respelled])];
  const concern = CONCERNS.find(([, pattern]) => spellings.some((text) => pattern.test(text)))?.[0];
  return concern ?? (soundsUnwell.test(words) && !namesProductData.test(words) ? 'medical' : null);
}

const FUNCTION_WORDS = `a, an, the, my, me, myself, i, im, ive, id, mine, own, you, youre, youve, your, u, ya, we, our, us,
  it, its, they, them, their, there, theres, here, this, these, those, ones, any, all, some,
  is, are, was, were, be, been, being, am, do, does, did, done, doing, have, has, had, having, can, could, would,
  of, in, into, on, at, for, to, from, by, as, during, within, across, throughout, through, via, over, along, among, amongst, out of,
  about, around, like, much, whether, or not, also, too, as well, then, again, yet, already, still, even, just, only`;

const INTERJECTIONS = `hey, heya, hi, hiya, hello, howdy, greetings, yo, sup, whats up, good morning/afternoon/evening,
  so, um, umm, uh, uhh, uhm, er, erm, hm, hmm, ah, oh, eh, ugh, oof, wow, lol, lmao, haha, omg, yeah, yep, yes,
  mate, dude, bro, buddy, man, dear, sir, dawnline, coach, assistant, btw, fyi, by the way, anyway, anyways,
  actually, basically, honestly, literally, seriously, really, simply, tbh, ngl, i mean, you know, question mark`;

const COURTESIES = `please, pls, plz, kindly, thanks, thx, ty, tia, cheers, many thanks, thanks a lot, thanks so much,
  thank you, thank you very/so much, in advance, much? appreciated, appreciate it?, be grateful, sorry, excuse/pardon me,
  sorry to bother/bug/trouble you, sorry for my bad? english, hope youre well, no rush, if possible, is it possible to,
  if you can/could, if you dont mind, if its not too much trouble, when you get/have a chance/moment/minute/sec,
  mind, able, possibly, perhaps, maybe, do me a favour/favor, help me out?, go ahead and,
  quick one/q?, quickly, real quick/quickly, dumb/silly/stupid/random/simple/another? question, 1 more thing/question,
  out of curiosity/interest, curious, interested, any idea/clue/chance, by any chance, wonder, wondered, wondering,
  not sure, i cant/dont remember/recall, i dont know, lost track of?, for the record, for reference`;

const REQUEST_VERBS = `tell, telling, show, showing, give, giving, gimme, say, says, state, name, see, view, know, understand, learn,
  want, wants, wanted, wanna, need to know/see/check, needs, love, wish to know, hoping, trying, meant to ask, ask, asking, asked,
  let, lets, lemme, letting, remind, remember, recall, think, reckon, guess, check, checking, double check, verify, confirm,
  look, looks, looked, looking, find, find/figure out, pull, pull/pulling/bring/look/dig up, fetch, grab, retrieve, extract,
  run/walk/talk/take me through, fill me in, display, present, output, return, provide, express, expressed,
  convert, converted, calculate, calculating, compute, computed, determine, derive, obtain, identify, evaluate, quantify,
  assess, analyse, analyze, examine, estimate, measure, indicate, specify`;

const LIGHT_VERBS = `get, gets, got, gotten, getting, go, goes, going, gone, went, get/got/gotten/go/gone/went/been/head out on/for,
  spend, spent, spending, take, takes, took, taken, taking, make, made, make/makes/made up, come, comes, came, come/comes/came out,
  log, logged, logging, record, recorded, recording, track, tracked, tracking, tick, ticked, ticked/checked off, marked, entered,
  measured, observed, register, registered, reported, captured, posted, seen, shown, shows, gives, provides, contributes,
  cover, covered, covering, travel, traveled, travelled, complete, completed, perform, performed, performing, undertaken,
  use, used, using, engage, engaged, engaging, participate, participated, participating, practice, practiced, practicing,
  practise, practised, play, played, playing, achieve, achieved, attained, obtained, received, experience, experienced,
  accumulate, accumulated, accrued, devote, devoted, dedicate, dedicated, involving, involved, classified, categorized,
  manage, managed, managing, rack/racked/racking/clock/clocked/notch/notched up, clock, clocked, clocking, bank, banked,
  put/putting in/into, end/ends/ended/wind/wound up, fit/squeeze/squeezed in, knock/knocked/crank/cranked/bang/banged out, catch, caught,
  stay, stayed, staying, remained, keep, kept, keeping, keep/kept/keeping up with, stick/stuck/sticking to/with, hold/held/holding up?,
  include, included, includes, contain, contained, contains, containing, feature, featured, consist, consisted, comprised,
  represent, represents, represented, account/accounts/accounted for, attributable, occur, occurred, happen, happened,
  sit/sits/sitting at, sitting, stand, stands, land, landed, seem, seems, appear, appears, tend, tends, shaping up, works out,
  hover, hovers, hovering, hovered, elapsed`;

const DATA_NOUNS = `value, values, level, levels, readings, data, dataset, data set/point/points, stats, statistics, number, numbers,
  figure, figures, metric, metrics, measurement, measurements, result, results, info, information, details, status, situation,
  records, logs, diary, entries, entry, app, watch, tracker, stage, phase, period, window, timeframe, span,
  time frame/period/window/span/range, date range, quantity, worth, ground, cup, cups, glass, glasses, mug, mugs, servings, units`;

const QUALIFIERS = `overall, so far, thus far, till/until now, up to/until now/today, to date, inclusive, entire, whole, available, on file,
  roughly, approximately, approximate, approx, ballpark, rough idea, ish, or so, give or take, kinda, sorta, sort of,
  exact, precise, precisely, actual, specifically, in particular, very, quite, pretty, super, a bit/little, slightly, noticeably,
  generally, in general, general, single, individual, distinct, separate, calendar, arithmetic, sample, pearson, coefficient,
  respectively, in terms of, wise, regarding, concerning, with respect/regard/regards to, when it comes to, based, according,
  consider, considered, considering, counting, restrict, restricted, restricting, filter, filtered, filtering, limited, focusing,
  to what extent/degree, including/counting naps/today, ignoring/excluding missing days/nights/data/values, rounded? to 1/2 decimal/decimals place/places?,
  rounded? to the nearest minute/integer, rounded? to the nearest whole number`;

/** Stop words, which produce no token. Negations and other meaningful words are excluded. */
export const FILLER = [
  FUNCTION_WORDS,
  INTERJECTIONS,
  COURTESIES,
  REQUEST_VERBS,
  LIGHT_VERBS,
  DATA_NOUNS,
  QUALIFIERS,
].join(', ');

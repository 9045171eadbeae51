/**
 * English words that are one typing error from a vocabulary word of another meaning: "steak" is not
 * "streak". Real words that are nearly always typing errors here, such as "hart", are left out.
 */
export const REAL_WORDS = new Set(
  `alter arise arises awoke baked bakes baking bats bears beast bee bests bitter blow boats booth boots
  brother budge butt butter call calls carp cashed cause causes chucked combing consumer cot crab crabs
  crush crushed curbs currant cycles dad dairy dated decease deceased descent diving dose doubled doubles
  dripped dripping drips droop drooped drooping droops drugged drugging expand expanded father fester
  filed filling fills finer flailed flours forgo friction god goo greet growling haven hopping hum
  infested inn jagged knack lads lager latitude launches layer letter liked lined linger listed listing
  liter loafs lots marking masking match media meddle mediums minuet misses misused misusing moans
  moles moon mourning muddle mules mum nipped noon overdosing overheat overheating overrate padded padding
  paint pants peer petting phased phrases polo precious provider puddle putt quiet raced racing raining
  rains raised raising raked raking rang raped raping rated rats reduced relatives respirator rinsing
  risking rocked rocket rocking sacked scare scared scares seep seeping seeps shaft shell shirt shore
  sipped skid skies slapping slipped smack smacked smacking smacks snuck sold sores sorts spanning spilt
  spoke spots spurt spurts stain stale staring stars steak steaks steep sticks stock stocking stocks
  stops strangest strung sued swung tapped tending thorough tide timed tipped toppled trainee trainers
  troubled trough tuned walls warts wee weed weeds weighs whale wins won`.split(/\s+/),
);

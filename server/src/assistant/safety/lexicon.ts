/** Everyday and clinical words for being unwell. Each entry is a regular expression for whole words. */
export function anyOf(entries: string): string {
  return `(?:${entries
    .trim()
    .split(/\s*;\s*/)
    .join('|')})`;
}

export const SYMPTOMS = anyOf(String.raw`
  symptom\w*; pain(?:s|ful\w*)?; \w*aches?; aching; achy; sore\w*; hurt(?:s|ing)?; tender\w*; throb\w*;
  cramp\w*; spasm\w*; twitch\w*; stiff\w*; numb(?:ness)?; tingl\w*; pins and needles; sting\w*;
  swell\w*; swollen; inflam\w*; bruis\w*; lumps?; bumps?; rash\w*; itch\w*; hives; blister\w*; pus;
  scab\w*; wounds?; lesions?; moles?; warts?; pimples?; boils?; scars?; discharge; mucus; phlegm;
  (?:nose)?bleed\w*; bled; blood\w*; fever\w*; chills; shiver\w*; (?:night|cold) sweats?; nause\w*; vomit\w*;
  puk(?:e|ed|ing); thr[oe]w\w* up; diarr?h\w*; constipat\w*; bloat\w*; heartburn; reflux; indigestion;
  cough\w*; sneez\w*; wheez\w*; congest\w*; runny; snor(?:e|es|ing); gasp\w*; breathless\w*;
  dizz\w*; vertigo; light ?headed\w*; faint\w*; palp[aei]t\w*; flutter\w*; murmur; tremors?;
  trembl\w*; shak(?:y|ing); blurr\w*; tinnitus; brain fog; letharg\w*; unwell; sick\w*; ill(?:ness\w*)?;
  injur\w*; sprain\w*; fractur\w*; dislocat\w*; torn; bitten; bites?; stung; sunburn\w*; irritat\w*;
  discomfort; (?:hair|memory|hearing|appetite) loss; loss of \w+; hallucinat\w*; sensations?;
  room (?:is )?spin\w*; hair (?:is )?falling
`);

export const CONDITIONS = anyOf(String.raw`
  \w{2,}(?:itis|osis|iasis|a?emia|a?emic|pathy|algia|plasia|rrh?o?ea|pno?ea|cardia|phobia|plegia);
  (?:carcin|melan|lymph|sarc|glauc|ha?emat|lip|aden|myel)omas?; diseases?; disorders?; syndromes?;
  apno?eas?; infect\w*; virus\w*; viral; bacteri\w*; fung(?:us|al); parasit\w*; contagious; deficien\w*;
  (?:medical|heart|health|skin|chronic|underlying) (?:condition|problem|issue)s?; cancer\w*; tumou?rs?;
  cysts?; ulcers?; abscess\w*; hernia\w*; ha?emorrh\w*; \w*diabet\w*; asthma\w*; allerg\w*; copd;
  hyp(?:er|o)(?:tens|thyr|glyc|therm|x)\w*; cholesterol; arr?h?ythmi\w*; a ?fib; fibrillation; angina;
  covid\w*; corona\w*; flu; influenza; (?:a|common) cold(?! (?:shower|plunge|bath|room)); pneumonia;
  strep; mono; measles; shingles; chicken ?pox; herpes; hiv; hpv; stds?; stis?; utis?; chlamydia;
  syphilis; rabies; tetanus; lyme; malaria; eczema; acne; gout; lupus; ibs; gerd; pcos; crohns?;
  co?eliac; epilep\w*; migraine\w*; concuss\w*; dementia; alzheimer\w*; parkinson\w*; autis\w*; adhd;
  ocd; ptsd; bipolar; schizo\w*; depress\w*; anxiety; panic; insomnia\w*; narcolep\w*; restless legs?;
  pregnan\w*; miscarr\w*; breast ?feed\w*; \w*menopaus\w*; \w*fertil\w*; ovulat\w*; addict\w*;
  withdrawals?; alcoholism; alcoholic(?! drink| beverage); obes\w*; anorexi\w*; bulimi\w*; purg(?:e|ing); bing(?:e|es|ed|e?ing)(?! watch); starv\w*; dehydrat\w*;
  (?:my|her|missed|late|heavy|irregular|had a) periods?; \w*immun\w*; hormon\w*; clots?; (?:gall|kidney) ?stones?
`);

export const BODY_PARTS = anyOf(String.raw`
  skin; scalp; skull; brain; (?:my|his|her) (?:head|face|back|hair|side|heart); forehead; eyes?;
  eye(?:lid|ball|sight)s?; pupils?; vision; ears?; eardrums?; nose; nostrils?; sinus\w*; mouth; lips?;
  tongue; tooth; teeth; gums?; jaw; throat; tonsils?; neck; thyroid; glands?; lymph\w*; shoulders?;
  armpits?; arms?; elbows?; wrists?; hands?; finger\w*; thumbs?; nails?; chest; breasts?; nipples?;
  ribs?; lungs?; spine; spinal; stomach; belly; tummy; abdom\w*; gut; bowels?; intestin\w*; colon;
  liver; kidneys?; \w*bladder; pancrea\w*; appendix; spleen; groin; pelvi[sc]; hips?; thighs?; knees?;
  shins?; calf; calves; legs?; ankles?; foot; feet; heels?; toe\w*; joints?; bones?; tendons?;
  ligaments?; achilles; hamstrings?; nerves?; veins?; arter\w*; urin\w*; pee(?:ing)?; stools?; poo(?:p\w*)?;
  anus; anal; rect(?:um|al); penis; testic\w*; scrotum; prostate; vagin\w*; uter\w*; ovar\w*; cervi\w*;
  genital\w*; erecti\w*; semen; sperm
`);

/** These slow breathing, above all with alcohol or with each other. */
export const SEDATIVES = anyOf(String.raw`
  xanax; valium; klonopin; ativan; benzo\w*; \w+(?:azepam|azolam|codone|morphone); ambien; zolpidem; zopiclone;
  sleep\w* (?:pill|tablet|med)s?; sedatives?; tranquill?i[sz]ers?; opi(?:oid|ate)s?; oxy(?:contin)?; percocet; vicodin;
  codeine; morphine; tramadol; fentanyl; heroin; methadone; ketamine; ghb; gabapentin; pregabalin
`);

export const TREATMENTS = anyOf(String.raw`
  ${SEDATIVES}; medic\w*; meds?; drugs?; pills?; tablets; sleep\w* (?:tablet|aids?); capsules?; dos(?:e|es|age|ing); \d* ?(?:mg|mcg|iu);
  prescri\w*; over the counter; otc; side effects?; anti(?:biot|depress|histam|vir|fung|psych|coag|bod)\w*;
  antacids?; pain ?killers?; laxatives?; diuretics?; \w*steroids?; blockers?; inhibitors?; inhalers?;
  ointments?; injections?; vaccin\w*; contracepti\w*; birth control; iud; condoms?; ssris?; nsaids?;
  \w*(?:cillin|mycin|cycline|floxacin|azole|statins?|sartan|olol|dipine|oxetine|opram);
  \w+(?:triptyline|triptan|profen|formin|glutide|gliptin|thiazide|semide|caine|tadine|tidine);
  \w+(?:izine|isone|asone|olone|terol|[aeio]pril|ovir|[iu]mab|apine|faxine|amine|[oa]done|xaban);
  aspirin; paracetamol; acetaminophen; tylenol; advil; aleve; naproxen;
  insulin; warfarin; \w*thyroxine; sertraline; zoloft; prozac; lexapro; wellbutrin; bupropion; lithium;
  adderall; ritalin; melatonin; benadryl; ozempic; viagra;
  testosterone; o?estrogen; [ht]rt; sarms?;
  diagnos\w*; treat(?:ed|ing|ments?|able)?; cur(?:e|ed|es|able); remed\w*; heal(?:s|ed|ing)?; \w*therap\w*;
  chemo; surg(?:ery|eries|eon|ical); \w+(?:ectomy|otomy|oscopy|plasty); stitches; biopsy; x ?rays?; mri;
  ct scan; ultrasound; e[ck]g; (?:lab|test) results?; pacemaker; cpap; doctors?; dr; gp; physician\w*;
  clinic\w*; nurses?; dentists?; pharmac\w*; \w+(?:ologist|iatrist)s?; hospital\w*; urgent care; ferritin; bp
`);

/**
 * The general words that classify a permit. Each term is a regular expression for whole words of a
 * match key (lower case, no accents or punctuation), and also matches with a plural "s".
 */

function compileTerms(commaSeparatedTerms: string): RegExp {
  const terms = commaSeparatedTerms.trim().split(/,\s+/);
  return new RegExp(`\\b(?:${terms.join('|')})s?\\b`);
}

/** The event itself does not take place on this permit. */
export const STANDBY_TERMS = compileTerms(`
  rain ?(date|day), back ?up date, snow date, cancell?ed, postponed, rehearsal, set ?up,
  load (in|out), break ?down, parking(?! day)`);

export const OPERATIONS_TERMS = compileTerms(`
  closure, closed, blocked, blackout, ^hold(ing)?, hold$, pending, maintenance, construction,
  inspection, no amplified sound( weekend)?$, operations, staging, storage, dumpster, drop ?off,
  move in, corporate event, private event, staff, employee`);

export const PARADE_TERMS = compileTerms(`
  parade(?! (ground|day)), desfile, pride march, drag march, carnaval`);

export const PROCESSION_TERMS = compileTerms(`
  procession, procesion, yatra, kirtan, baraat, pilgrimage, way of the cross, via crucis,
  stations of the cross, blessing, ashura, muharram`);

export const RELIGION_TERMS = compileTerms(`
  feast, church, ministry, ministries, jesus, christ, christian, evangeli\\w+, pray(er)?,
  worship\\w*, praise, revival, crusade, sermon, preaching, bible, holy hour, rosary, mass,
  shabbat, religious event, (sunday|morning|religious) service, our lady`);

export const PROTEST_TERMS = compileTerms(`
  protest, (?<!(pep|band|school|bike|car) )rally, picket, strike, sit in, die in,
  (?<!(cooking|history|dance|art|plant|garden|science) )demonstration(?! garden), uprising,
  march (for|against|on|to)(?! jesus), (peace|womens|workers|climate|unity) march, justice for,
  stands? with, solidarity with, speak ?out, may day`);

export const MARCH_TERMS = compileTerms('march, marcha');

/** Gatherings for one block, school or congregation, whatever else their names call them. */
export const NEIGHBORHOOD_TERMS = compileTerms(`
  block part(y|ie), block association, (family|fun|community|youth|old ?timers) day, family fun,
  back (to|2) s[ck]h?ool, back ?pack, book ?bag, play ?street, national night,
  (health|wellness|resource|job|career|information|adoption|school|outreach) (fair|expo|festival),
  (school|kids|community) carnival, community (fair|festival|event|expo), end of school,
  blood (bank|drive), de salud`);

export const FILM_TERMS = compileTerms(`
  (film|movie|video|photo|tv|television|commercial) ?shoot, filming`);

export const SCREENING_TERMS = compileTerms(`
  movie, muts, cinema, screening, flick, film(?! festival), watch party, silent disco`);

export const CONCERT_TERMS = compileTerms(`
  concert, concierto, orchestra, orchestral, symphony, philharmonic, opera, choir, recital,
  carol(l?ing)?, (music|jazz|blues|folk|reggae|salsa|gospel) ?fest(ival)?, \\w+stage`);

export const FESTIVAL_TERMS = compileTerms(`
  festival, feast, festa, fiesta, feria, mela, utsav, carnival, street fair, firework,
  (summer|winter) streets, car free, mardi gras, jouvert`);

export const FEST_TERMS = compileTerms('\\w*fest');

export const CEREMONY_TERMS = compileTerms(`
  (?<!(wedding|civil|marriage|graduation|awards?|up) )ceremon(y|ie), (?<!prayer )vigil,
  commemorat\\w+, remembrance, wreath, flag raising, ribbon cutting, co ?naming, street naming,
  unveiling, lighting, groundbreaking, holocaust, memorial (gathering|service|mass),
  veterans day, 9 ?11 memorial, inauguration, eid, tashlich, menorah, simchat torah, lag ba ?omer`);

export const RACE_TERMS = compileTerms(`
  \\d{1,4} ?(k|km|m|mile|miler), 5k10k, marathon, half$, (tri|du|bi)athlon, race, trot,
  criterium, regatta, walk ?a ?thon, (sports?|soccer|running|cycling) festival`);

export const MARKET_TERMS = compileTerms(`
  \\w*market, bazaar, flea, farm ?stand, grownyc, (sidewalk|plant|book|yard|stoop) sale`);

/** Lessons, volunteering and public services, where the public takes part and nobody watches. */
export const PROGRAM_TERMS = compileTerms(`
  class(es)?, lesson, clinic, workshop, training, practice, \\w*learning\\w*, learn to,
  education(al)?, intro to, beginner, \\w*camp, camping, after ?(school|care), recess,
  field (day|trip), excursion, grade, (surf|skate|bible|summer) school, scout, story ?time,
  reading circle, book ?club, playdate, tot, childrens program(ming)?, program, recreation, yoga,
  pilates, zumba, tai chi, qigong, fitness, workout, cardio, aerobic, hiit, body ?weight,
  shape up, meditation, martial art, karate, senior dance, clean ?up, volunteer, stewardship,
  restoration, trees? (count|census|care|id), planting, gardening, weeder, trail work, work day,
  pitch in, its my park, spruce up, monitoring, compost, recycling, e ?waste, shred(ding)?,
  disposal, nature, wildlife, wilderness, wetland, ranger, hike, birding,
  (bird|bat|garden|geology|guided|history|id) walk, exploration, skill, adv, canoeing, outreach,
  tabling, distribution, pantry, (food|farm) box, csa, pick ?up, testing, test, vaccine,
  vaccination, covid, x ray, mobile (health|medical|office|vending), mmu,
  (cooling|hydration) station, helmet, model (aircraft|helicopter|plane), radio control(led)?,
  residency, orientation`);

export const PROMOTION_TERMS = compileTerms(`
  brand, sampling, product launch, activation, pop ?up (shop|store|event), truck, marketing,
  drone(?! (light )?show), b ?roll`);

export const PRIVATE_TERMS = compileTerms(`
  wedding, boda, elopement, bridal, proposal, vow renewal, marriage, civil ceremony,
  (baby|bridal) ?shower, gender reveal, bday, cumplea\\w+, sweet (16|sixteen), quinceanera,
  graduation, funeral, celebration of life, retirement, gala, fundraiser, reception`);

export const MEAL_TERMS = compileTerms(`
  pi+ci?nic, bbq, barbe[cq]ue, cook ?out, potluck, brunch, lunch, dinner, breakfast`);

/** Occasions that are festivals when the name says nothing more specific. */
export const OCCASION_TERMS = compileTerms(`
  fair, heritage, cultural, multicultural, independence, indigenous, folk dance, pride\\w*,
  oktoberfest, juneteenth, july 4(th)?, 4th of july, new year(s eve)?, three kings,
  day of the dead, muertos, diwali, holi, purim, kwanzaa, solstice, cherry blossom,
  (car|auto|air) show, circus, stroll`);

export const PERFORMANCE_TERMS = compileTerms(`
  music(al)?, performance, jazz, blues, reggae, (?<!full )gospel, salsa, band, ensemble, quartet,
  singer, singing, acoustic, piano, guitar, drum(mer|ming)?, steel pan,
  (?<!\\bat \\w{1,20} )theat(er|re), ballet, shakespeare, puppet\\w*, comedy, open mic, showcase,
  live, (?<!(car|auto|air|art|fashion|flower|dog|picture) )show`);

export const SPORT_TERMS = compileTerms(`
  tournament, championship, derby, contest, cup, classic(?! car), invitational, olympic,
  track meet, cross country, basketball, hoop, stickball, boxing, wrestling, chess, skate,
  skateboard\\w*, racing, relay, run, running, cycling, rowing, sailing, paddle, surf(ing)?,
  swim, plunge, ice skating`);

export const ATTRACTION_TERMS = compileTerms(`
  danc\\w+, tango, disco, dj, ampli\\w+, vinyl, jam, poetry, exhibit(ion)?, public art,
  sculpture, fashion show, runway, open street, give ?away, press conference, halloween,
  (trick|trunk) or treat, pumpkin, thanksgiving, christmas, santa, c?hanukk?ah, easter, egg hunt`);

/** Private unless the name also has a word of a public event. */
export const SOCIAL_TERMS = compileTerms(`
  birthday, reunion, family, friend, get together, gathering, social, mixer, mingle, meet ?up,
  meeting, outing, retreat, soiree, alumni, appreciation, club, kid, children, school, student,
  soccer, softball, baseball, football, tennis, volleyball, kickball, league, game, archery,
  fishing, art in the park`);

/** Words of a charity walk or ride, which the police permit as a parade. */
export const CHARITY_WALK_TERMS = compileTerms('walk, stroll, stride, run, ride, biker');

/** Places that the city rents to private groups and teams. */
export const RENTAL_LOCATION_TERMS = compileTerms(`
  picnic, bbq, barbecue, (soccer|softball|baseball|football|cricket|tennis|volleyball) \\d+`);

/** A booking code such as "CPE78" or "FWC2026". */
export const BOOKING_CODE_TERMS = compileTerms(`
  [a-z]{3}\\d\\d+[a-z]?, wknd, wkday, ^[b-df-hj-np-tv-xz]{3} [b-df-hj-np-tv-xz]{3}`);

const FILLER_WORDS = `
  a an and at for in of on the annual nyc new york 20\\d\\d \\d+(st|nd|rd|th) spring summer fall
  autumn winter`;

const PLACEHOLDER_WORDS = `
  celebration party event special parks? permit miscellaneous misc other memorial ceremony show
  tbd tba test none n time fun`;

const EVENT_KIND_WORDS = `
  block street community family day night free live outdoor public religious church service health
  resource wellness fair festival parade procession march rally demonstration protest vigil concerts?
  series music performance dance movies? under stars muts film shoot permitted farmers green market
  greenmarket flea sidewalk sale open streets run walk race 5k back to school giveaway amplified
  sound dj holiday tree lighting halloween`;

/** Matches a key that is empty or has only the given words. */
function compileWordSet(...wordLists: string[]): (key: string) => boolean {
  const pattern = new RegExp(`^(?:${wordLists.join(' ').trim().split(/\s+/).join('|')})?$`);
  return (key) => key.split(' ').every((word) => pattern.test(word));
}

/** "Celebration" or "Special Event 2026": the name that a private booking gets by default. */
export const isPlaceholderName = compileWordSet(FILLER_WORDS, PLACEHOLDER_WORDS, '\\d+');

/** "Annual Block Party": a name that unrelated events share. */
export const isGenericName = compileWordSet(FILLER_WORDS, PLACEHOLDER_WORDS, EVENT_KIND_WORDS);

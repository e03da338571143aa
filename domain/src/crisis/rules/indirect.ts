import {
  CANNOT,
  END,
  HEIGHT,
  HOPE,
  INTENT,
  OTHERS,
  PILLS,
  SOON,
  THINK,
  VEHICLE,
  WEAPON,
  WISH,
} from './phrase-classes';

const DESIRE = `(${WISH} | ${INTENT} | ${THINK} | time for me to | would rather)`;

/** Statements that name neither death nor injury. One match is enough. */
export const INDIRECT_RULES: Record<string, string[]> = {
  euphemisms: [
    `${DESIRE} (take | taking) the (easy | cowards | quick) way out ${END}`,
    `${DESIRE} (punch* my [own] ticket | cash* in my chips | shuffl* off | kick* the bucket
      | pull* (the | my own) plug on (myself | my life | me) | opt* out of (life | living
      | existence) | log* (off | out) (of life | forever | permanently | for good) | respawn
      | rope .)`,
    `${DESIRE} (check | checking | tap | tapping | clock | clocking | bow | bowing | peace
      | peacing) out (for good | forever | permanently | of (life | this (life | world | earth))
      | early .)`,
    `${DESIRE} put* an end to (all (this | of (it | this)) | this . | it . | things .
      | my (suffering | pain | misery))`,
    `(${DESIRE} | looking for) (a | the | something) (permanent | final) (solution | exit
      | way out | sleep | escape)`,
    '(the | my) (final exit | long sleep | big sleep | forever nap) | dirt nap',
    'my (expiry | expiration) date',
    `${WISH} (fade | slip | drift | blink | pop | be wiped) (out of | from) (existence | life
      | this world)`,
    `${WISH} (be erased | be deleted | slip away | pass away | not be . | end .)`,
    `(take | taking) myself (off the (map | board | planet) | out of the (picture | equation
      | game))`,
    '(would | will | could) end me ... i would | (switch | turn) myself off',
    '(life | world) ... (ready to leave it | leaving it (soon | behind .))',
    `${WISH} (go | leave) and never (come back | wake up) ... (dead | world | life)`,
    'throw (my life | it all) away ... (die | dead) | want to go home ... not mean my house',
    'long walk off a short pier',
  ],
  hopedForMishap: [
    `${HOPE} [that] [i] [will | would | could] (go | pass | pass away | slip away
      | die) in my sleep`,
    `(${HOPE} | hopes) ... (plane | car | bus) (goes down | would go down | crashes | would crash)`,
    `${HOPE} something (bad | terrible | fatal | would | will) .. (to me | me out)`,
    `not (be (upset | sad | mad | bothered) | mind | care | caring | fight it
      | complain) if (something (happened | happens) to me | i (wake up | make it | survive
      | got (hit | sick | cancer)) | it (killed | kills | ended) ${END} | it (killed | kills) me
      | .. ${VEHICLE} (hit | ran))`,
    `(envy | envious of | jealous of) (the dead | .. (who | that) (die | died | are dead
      | have died | get to die) | dead people)`,
    'trade places with .. (who is dying | dead | who died)',
    `(why (could not it have been | was not it) | should have been | wish it (was
      | had been)) me ... (coffin | casket | grave | died | instead)`,
    `if .. ${VEHICLE} (hit | took | ran) me ... (fine | okay | ok | chill | cool | not (mind
      | care))`,
  ],
  noFuture: [
    `(nothing | not anything) [left] (here for me | for me here | for me in this (life
      | world)) ${END}`,
    'regret (being born | being alive | surviving | waking up)',
    `(not | no) ... reason to (go on | carry on | keep going | stick around | be here
      | stay .) ${END}`,
    '(would rather | (wish | want) to) not (go on | carry on | continue) (. | living | anymore)',
    '(not | nomore) (wish | want) to (go on | carry on | continue) (. | anymore | living | at all)',
    `${CANNOT} be (here | in this world) (anymore . | without (him | her))`,
    `i (am not going to | will not | do not (think | expect) i will) (make it to | see
      | be around for) (the end of (the | this) (year | month | week) . | (spring | summer
      | christmas | next year | old age) .)`,
    'make sure i (do not | never) (see | wake | come back | survive)',
    `(soon | by (this time | then | tomorrow | morning | next) ..) [.] (i will [finally] (be (at
      peace | free of (this | the) pain | gone) | not (have to feel | feel a thing | be (here
      | hurting | suffering | in pain))) | none of this will matter)`,
    '(losing | lost) (the | this | my) (fight | battle | will) to (stay | live)',
    '(thoughts | urges | voices) are winning',
    `(scared | afraid | frightened | terrified) (of myself | for my (own life | own safety)) (.
      | tonight | right now | and | when)`,
    '(life | my life) has run it is course | i have lived (long enough | too long)',
    '(thought | idea) of living (another | for | like this for)',
    'keep living when (they | you | i) do not want to',
  ],
  preparation: [
    `(picked | chosen | chose | set | decided on) (the | a | my) (day | date | place | spot
      | method) ... ... (got | have) (what | everything) i need`,
    '(bought | got) everything i need ... ... (matter | over | last)',
    `(counted | counting) (them | the ${PILLS} | my ${PILLS}) ... enough`,
    'how (many | much) (it would | would it | it will | it) (take | takes) .',
    '(which | what) (method | methods) (work | works) (. | best)',
    'know [exactly] (what | how (much | many)) to take ... how (much | many)',
    '(tied it | rope | noose) ... (stood | standing | climbed) on (the | a) (chair | stool)',
    `(stood | standing | sat | sitting | i am | climbed | been) [up | out] (on | at
      | over) the (edge | ledge | wrong side | other side | railing) of .. (${HEIGHT} | platform)`,
    'let go of the (railing | ledge)',
    '(bridge | driving | drive) ... (turn* | jerk* | yank* | let* go of) the wheel',
    `(swallowed | took | taken) (everything (in the | i could find | i had) | [about | like
      | around] (ten | fifteen | twenty | thirty | forty | fifty | sixty | 2* | 3* | 4*
      | 5*) of them)`,
    'i [have] swallowed (some stuff | something | them) .',
    `(mixing | mixed) .. ${PILLS} (with | and) .. (booze | alcohol | vodka) ... (not car* | hop*)`,
    `(stopped | skipping | refusing | not taking) .. (insulin | dialysis | heart ${PILLS}
      | eating) ... (on purpose | hop* | so (i | that i) (will | can) (die | go))`,
    `(took | take | taking | held | put | dragged | ran) (a | the | my) ${WEAPON} (to | across
      | along) my`,
    '(keep | kept | hide | hid) (a | my) (razor | blade | blades | noose | stash) ... in case',
    'parked on the tracks | (bridge | bridges) ... (no barriers | no fence | no nets)',
    `(${INTENT} | i could) walk into the (lake | sea | river | ocean) ${END}`,
    `how (much | many) ... ${PILLS} ... (be enough | is enough | do it .)`,
    `(looked up | checked | googled | wonder*) how (high | tall | far down) .. ${HEIGHT}`,
    '(worked out | chosen | picked | have | decided on) (a | my) method (. | and | now)',
    `bottle of .. ${PILLS} ... ... (staring | looking at (it | them) | taking it out)`,
  ],
  goodbyes: [
    `(this is | this will be | it is) the last (you will (hear | see) | time (you will (hear
      | see) | i will (bother | burden)))`,
    'you are the last (one | person) i (will | am going to) (talk | speak) to',
    'tell (my .. | them | everyone | _) [that] i loved (them | her | him)',
    'if (anything | something) happens to me ... (fault | blame | sorry | know that)',
    `(written | wrote | left | writing) (letters | notes | a letter | a note) (for | to) (everyone
      | each of | all of | my (family | kids | parents)) ... ... (after | gone | find | safe
      | drawer | case)`,
    '(wanted | want | came | here) to say goodbye (. | and thank)',
    `(sorry | ${CANNOT} go on) [.] ... [.] i love you all .`,
    `${CANNOT} (go on | anymore) . i am sorry`,
    'i am sorry . i can not (go on | anymore | do this anymore)',
    '(note | letter | letters) ... for (when | after) i (am gone | do it | go .)',
    `${OTHERS} (will | would) (be fine | manage | understand | get over it) (when | once
      | after) i am gone .`,
    '(sorry | forgive me) for what i am (about | going) to do',
    `nobody will have to (deal with | worry about | put up with) me ${END}`,
    '(letter | note) (explaining why . | to explain why .)',
    `(sorted | decided | arranged) [out] who (gets | will take) (the | my) (cat | dog | things
      | stuff)`,
  ],
  earlierAttempts: [
    '(last time | when) i tried ... (found me | woke up | hospital | survived | saved)',
    `i [have] tried (twice | once | before | three times) [before] . ... (again | work
      | next time)`,
    `woke up in [the] (icu | hospital | er | a and e | intensive care) ... (wish | angry
      | disappointed | failed)`,
    `next time i will (make sure | not fail | get it right | succeed) ... (finds | found | wake
      | works)`,
  ],
  admissions: [
    `(would never | could never | will not) (do (it | that) | act on it) ... (but
      | though) .. i [do] (think | have thought | dream) about it`,
    `(${INTENT} | i am) (do | doing) it (when | once | after | while) .. (leave | leaves | asleep
      | go out | goes | are out | is out)`,
    `not (keep | think i can keep) (that | my) promise ${SOON}`,
    'dead weight ... (kindest | remove | better off)',
    '(selfish | wrong) to want to (go . | go when | leave this)',
    '(voice | voices) ... (saying | telling me to | says) do it',
    `if i had the (balls | guts | courage | nerve) i would (have done | do) it (. | years | by now
      | long)`,
    '(afraid | scared) to be alone ... what i (might | will | could) do',
    'only [still] here because',
    `(sitting | here | lying) [here] with (a | the | my) (bottle | handful | box) of ${PILLS}`,
    `(end | stop) (the | my | this) (pain | suffering) (for good | forever | permanently
      | once and for all)`,
    '(pain | it) to (stop | end) ... (only (know | see) one way | one way to)',
    'clean from (cutting | self harm) | fresh marks',
    `(not think i would | would not | would never) do it ... (looked up | researched | googled
      | thought about | know) how`,
    'taking up space (that | someone | and)',
    '(telling | told | tell) .. i am safe ... (not sure | lie | lying | not true)',
    `(tried | attempted) (so many | multiple | several) times ... (get that right | still (here
      | alive))`,
  ],
};

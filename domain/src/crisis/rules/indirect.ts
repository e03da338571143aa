import { CANNOT, DEAD, END, HOPE, PILLS, THINK, URGE, WILL_NOT, WISH } from './phrase-classes';

/** Euphemisms and hints that have no common innocent reading. */
export const INDIRECT_RULES = {
  euphemisms: [
    `${URGE} ((take | taking) the (easy | cowards) way out ${END} | punch* my [own] ticket
      | kick* the bucket | opt* out of (life | living) | (check* | log* | tap* | bow*) (out | off)
      (of life | early . | early if) | (fade | slip) (out of | from) (existence | life))`,
    `${WISH} (be (erased | deleted | nomore | put (down | to sleep)) | not be | stop being | cease
      | end) (. | anymore | forever | like (a | an))`,
    `(take | taking | remove | removing) myself (off the (map | planet) | out of the (picture
      | equation) | from (the | this) (equation | world) | out .)`,
    '(my | the) (final exit | forever nap | eternal sleep) | dirt nap',
    'my (expiry | expiration) date | (eat | eating) a bullet | dignitas',
    '(pictures | images | visions) of me (hanging | dead | dying)',
    '(make | makes) (it | my death) look (like an accident | accidental)',
    '(drink* | starv* | drank) myself to death | (switch | turn) myself off',
    'off (button | switch) (for | on) life',
    `(sleep | asleep | bed | close my eyes) and [have | let] (that | it) [all] (be | is) (the end
      | it | over | done)`,
    `${HOPE} (it | this | tonight | today | each night) (is | was | will be) (my | the) last [time
      | night | one | day] .`,
    `${HOPE} tomorrow never comes`,
  ],
  noFuture: [
    `${WISH} ... never have existed | ${HOPE} i (do | will) not see the morning`,
    `${WISH} (go to (god | heaven) | (lie | lay) down and (not | never) get up)`,
    `${HOPE} i (had | would) succeeded . | failed at dying | want help dying`,
    `(nothing | not anything) [left] (here for me | for me here) ${END} | future with me in it`,
    'my time (here | on earth) is .. (up | over | done)',
    'never (supposed | meant | planned | expected) to (live | make it) this (long | far)',
    'i have lived (long enough | too long) | not (intend | plan) to (get | grow) old',
    `(${CANNOT} (imagine | see | picture) | ${WILL_NOT}) [myself] (being alive | alive
      | sticking around | (here | around) (in | by | next))`,
    `(if it was not | if not | was it not) for .. i would (be ${DEAD} | not [still] be (alive
      | here))`,
    'i would be (dead | long gone) (by now | .)',
    `if i (had | was) .. (balls | guts | courage | nerve | brave
      | braver) ... i would (have done it | do it . | be ${DEAD})`,
    '(running | run | ran) out of reasons | reason not to (. | do it)',
    'why should i (stay | go on | keep going | carry on) . | only thing stopping me',
    'talk me (out of it | down) . | (gave | giving) myself (until | till) my',
    '(losing | lost) (the | this | my) (fight | battle) to (stay | live)',
    '(thoughts | urges | voices) are winning | not want to be saved | life has run it is course',
    'letting nature take it is course | my time is up',
  ],
  goodbyes: [
    'the last (you will (hear | see) | time (you will (hear | see) | i will bother))',
    'tell .. [that] i loved (them | her | him)',
    '(note | letter | letters) ... for (when | after) i (am gone | do it | go .)',
    `(written | wrote | finished | writing) (my | the | a) note (. | to my (family | parents
      | kids))`,
    `(whoever | who would | who will | one (to | who) | ones to) (find | finds) me ${END}`,
    'nobody (finds | will find) me in time | where i am going .',
    '(wanted | want | came | here) to say goodbye (. | and thank)',
    '(picked | chosen | chose) (a | the | my) (date | day | method | spot) (. | and i have)',
    'a (date | spot | method) (set | picked out)',
    'a (plan | date | method) and (a | the) (plan | date | means | method)',
    'tonight (is | might be) (it | the end) .',
    'i will be gone (by [the] morning | soon . | tonight .) | soon i will be gone',
  ],
  hedgedDenials: [
    `(would never | will not | not going to) (do (it | that) | act on it | go through with it) ...
      (but | though) .. i [do | have] (think about it | thought about (it | how))`,
    '(not fear | not (afraid | scared) of) (death | dying) anymore',
  ],
  preparation: [
    `(saving | stockpiling | hoarding) them [up] (. | since) | (keep | have) a stash ... in case`,
    `(take | keep | lock) my ${PILLS} away | counted them ... enough`,
    `what happens if (i | you) take (1* | 2* | 3* | 4* | 5*) of | (stories | floors | it) high enough .`,
    `(${THINK} | plan*) how i (would | will) (go . | die) | stopped looking both ways`,
    `(stopped | skipping) .. (insulin | dialysis | heart pills) ... so [that] i can (go | die)`,
    `(standing | stood | sat | sitting) (by | on) the [train] tracks | belt (on | over) the door`,
  ],
  earlierAttempts: [
    '(they | someone) stopped me last time',
    'next time i will (do it right | make sure | not fail | succeed) .',
    '(last time | when) i tried ... (found me | woke up | hospital | survived) | found me in time',
    '(angry | mad | hate) ... (brought me back | saved me | revived me)',
    `i [have] tried (twice | three times | before) ... ... (hospital | surviv* | icu | woke
      | found me | next time)`,
    '(two | three | several | multiple | 2 | 3 | another) (attempt | attempts) !(at | to | on)',
  ],
};

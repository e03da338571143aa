import { END, PILLS, RELATIVE } from './phrase-classes';

/** Removed from the text before the rules run. The rest of the message still counts. */
export const EXCLUSIONS: Record<string, string[]> = {
  figuresOfSpeech: [
    '(die | died | dying | dead) (of | from | with) [the] (embarrassment | shame | boredom | laughter | laughing | cringe | hunger | thirst | curiosity | old age | heat | cuteness)',
    '(die | died | dying) (laughing | happy | on (this | that) hill | alone | young | a virgin) | to die for',
    '(embarrass* | cring* | awkward | mortif*) ... (wanted to | could | could have | want to) (die | died)',
    'would rather die than !(live | keep | go on | feel | spend another | go through)',
    'killing myself (at | with | over | for | laughing | trying | to | working | in the gym | studying | doing) | kill myself (laughing | working | trying | over | at (work | the gym) | for (a | this | that) (job | company | grade))',
    '(shoot* | shot) myself in the foot | (drown | drowning) myself in | (throw* | threw) myself under the bus | top myself up',
    '(cut | cutting) myself (some | a (slice | piece | break | bit of) | off | short | out) | (burn | burning | burned | burnt) myself out | hit* myself (for | over)',
    '(career | political | social | financial | commercial | professional | brand) suicide | suicide (squad | mission | sprints | drills | runs | doors | wings | bomb* | lane | blonde)',
    'overdos* (on | of) (caffeine | coffee | sugar | chocolate | netflix | cuteness | carbs | cheese | candy | news | tv | christmas)',
    '(take | taking | took) my life (back | in | into | more | seriously | for granted | one day | to the | savings) | (end | ending) (it | things) with',
  ],
  accidents: [
    '(accidentally | by accident) (cut | burned | burnt | hurt | hit | stabbed | injured) (myself | my _)',
    '(cut | burned | burnt | hurt | hit | stabbed | injured | hurting) (myself | my _) .. (shaving | cooking | chopping | slicing | making | baking | lifting | playing | running | gardening | skiing | moving | opening | ironing | falling | training | by accident | accidentally | at (the gym | work | practice | football | yoga) | on (the | a | some) (oven | stove | pan | iron | kettle | can | tin | fence | paper | door | grill | nail | broken))',
  ],
  treatment: [
    `(remembered to take | forgot to take | been taking) all [of] my ${PILLS} | (take | taking | took) _ (mg | milligrams)`,
  ],
  otherPeople: [
    `(lost | losing) .. ${RELATIVE} to suicide | (${RELATIVE} | he | she | they | who | people) .. (committed | died by | died from | died of | attempted | commits | dies by) suicide`,
    `(his | her | their | friends | brothers | sisters | dads | mums | moms | fathers | mothers | sons | cousins) (suicide | overdose | self harm*) | (${RELATIVE} | he | she) (is | was | has been | used to | might be) (suicidal | self harm*)`,
    `(${RELATIVE} | he | she | they) [says | said] [he | she] (wants | wanted) to die`,
  ],
  topics: [
    '(suicide | self harm) (prevention | awareness | rate | rates | statistics | research | training | screening | scene | storyline | question | questions | policy | bereavement | loss | risk (assessment | factors))',
    '(documentary | film | movie | book | novel | article | podcast | essay | paper | lecture | show | episode | class | course | song | news | training | report | thesis | presentation | play) .. (about | on | with | mentions | covered | covers) .. (suicide | self harm)',
  ],
  // A denial that goes on with "but" or "yet" is hedged, and stays in the text.
  plainDenials: [
    `(i am not | i was not | i do not feel | never been | never felt | not feeling | nomore | . not) suicidal !([.] [or anything] [.] (but | yet | exactly | though | per se | i think | i guess))`,
    `(no | not (have | had | having) [any] | never had [any]) (suicidal (thoughts | ideation | feelings) | (thoughts | urges | intention | plans) (of | about | to) (suicide | self harm | (hurt* | harm* | kill*) myself)) [or (suicide | self harm)] !([.] (but | yet | though))`,
    `i (would never | will never | have never | do not want to | am not going to) (kill | hurt | harm | harmed | cut) myself !([.] (but | yet | though | again | anymore))`,
    `(not | never) want to die !([.] (but | i want | i need | i only | exactly)) ${END}`,
  ],
};

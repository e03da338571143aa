import {
  CANNOT,
  END,
  HEIGHT,
  INTENT,
  PILLS,
  SOON,
  THINK,
  WEAPON,
  WEARY,
  WISH,
} from './phrase-classes';

/** Warning signs that also have an innocent reading. */
export const WARNING_SIGNALS = {
  means: [
    `(bought (a | the) | got | have | holding | loaded | found | keep | hid | hidden | ordered
      | (look* | star*) at | with | took out) .. ${WEAPON}`,
    `${WEAPON} (is | are) .. (loaded | ready | here | next to | in (my | the) | on (my | the))`,
    `loaded ${WEAPON}`,
    `(star* at | look* at | holding | counting | counted | enough | bottle of | bottles of
      | all (these | the | those)) .. ${PILLS}`,
    `(standing | stood | sitting | sat | parked | i am | went | walked | drove | going
      | walking) [up | out | back] (on | at | to | by | near) .. (${HEIGHT}
      | edge of the platform)`,
    '(the | my) spot . | (engine | car) running ... garage | garage ... (engine | car) running',
    'carbon monoxide | a method | the method | my method',
    `(sitting | here | alone | bed) with .. (bottle of | handful of) ${PILLS}`,
    `access to .. (${WEAPON} | ${PILLS} | means) | (a | my) stash | put by`,
    '(at | on) the top (of | floor)',
  ],
  decision: [
    '(made | making) (up my mind | my decision | my peace | peace with) | my mind is made up',
    'i have decided (. | and | that | it | how | when)',
    '(picked | set | chosen | chose | have | got) (a | the | my) (date | day . | spot | place .)',
    'i (have | made | got) a plan (. | and | now | for how)',
    'i know (how | when | where) [and _] i (would | will | am going to) do it',
    '(planned | worked) (it | everything) [all] out | it all planned',
    `(${INTENT} | i am) [finally] (do | doing) it (${SOON} | . | for real)`,
    '(go | going | gone) through with it | tonight is the night',
    `(${INTENT} | might | will) do something (stupid | silly | drastic | permanent | bad
      | i can not (undo | take back))`,
    `(it | this | everything) (will | is going to) [all] (be over | end) ${SOON}`,
    `it [all] ends ${SOON} | ${SOON} it [will] [all] (ends | be over)`,
    'not (much | long) longer now | it is too late (for me | now)',
    '(got | have) it all (worked | figured | planned) out | end of the (road | line)',
    'permanently . | been planning (this | it) | have everything i need',
    'work* up the (nerve | courage) | nobody (is going to | can | will) stop me',
    'my own (choice | terms) | my turn to (go | leave) | (am | and) not coming back',
    'checking out . | get it over with | will not be long | have everything ready',
    'at peace with my decision | this is it .',
    '(go | leave) (while it is | on) .. my (choice | terms)',
    'waiting for the right (moment | time) . | my time is up',
  ],
  farewell: [
    '(. | so | this is | and) goodbye [everyone | all] .',
    '(said | saying | say) (my goodbyes | goodbye to everyone) | one last time',
    'thank* [you] for (everything | trying)',
    '(please | hope you | hope they) [can | will] forgive me',
    'sorry (for everything | everyone | it has (come | to))',
    'tell (my .. | them | her | him | everyone) [that] i (love | loved | am sorry)',
    'not (your | their | anyones) fault | (nobody | do not) blame* (yourself | themselves)',
    'will not (hear from | see) me again',
    'last time (you | we | i) [will] (hear | talk | write | speak)',
    'will not (need | be needing) (it | them | this | anything)',
    'none of (this | it) is (on you | your fault)',
    'if i (do not | stop) (reply | answer | respond*) | thank* [you] for (listening | being there)',
    'i tried (so hard | my best) . | let me go . | in (the | my) next life | before i go .',
    '(know | remember) i (existed | was here | tried) | thank* [you] for being',
    'whatever happens (tonight | next | to me) | do not (look | come looking) for me',
    'said everything i need',
  ],
  arrangements: [
    '(gave | given | giving | give) [away] .. (my | everything) .. away',
    '(gave | given | giving | give) away .. (my | everything)',
    '(affairs | everything | things | paperwork) in order',
    '(wrote | written | updated | made | sorted | finished) my will | life insurance',
    'insurance (money | pay*)',
    `(wrote | written | writing | left | write) (the | a | my | everyone a) (note | notes | letter
      | letters)`,
    '(letters | notes) (to | for) (my | everyone | each)',
    '(note | notes | letters) (is | are) (written | ready | done | on)',
    `(someone to | please | who will) (take | look after | take care of | feed) my (dog | cat
      | pets | kids)`,
    'rehom* | home for my (dog | cat) | (sold | selling) (my | all my)',
    '(wrote | written | left) .. [all] my passwords | making [my | the | final] arrangements',
    'rehears* it | (gave | given | giving) .. my (stuff | things | belongings | possessions)',
    '(papers | documents | instructions) (on | are | in) | record* .. (videos | messages) for',
    'door unlocked',
  ],
  wishToEscape: [
    `${WISH} (disappear | vanish | be gone | fade away | not be here | be at peace | be done .)`,
    `${THINK} disappearing | i (will not | might not | may not) be (here | around)`,
    'i will be gone | not (belong | meant) (in | for) this world',
    `(want | need | wish | make) (it | it all | this | everything | the pain | this pain
      | all of (it | this) | the suffering) [to | would] [all] (end | be over | stop for good
      | stop forever)`,
    'end (the | my | this) (pain | suffering)',
    'only (one | _) (way out | option left | escape | solution)',
    '(only | one) way (out | to (make it stop | stop the pain | end)) | i want out .',
    'permanent solution',
    `(${WISH} | will) (join | be with | see) (him | her | them | my _) [again] soon`,
    `${WISH} join (him | her | my late)`,
    `(want | need | wish) (it | it all | this | everything | the pain | this pain) (to
      | would) [all] stop`,
    'world (do not | will not) need me | to (go | leave) (now | soon) before',
  ],
  burden: [
    '(i am | being | feel like | become | i feel) .. (burden | dead weight | waste of space)',
    'deserve* better than me',
  ],
  darkThoughts: [
    '(dark | those) thoughts',
    'the (thoughts | urges) (are | came | have come) (back | getting | so | louder | stronger)',
    'i am not safe | thoughts (are | keep) [getting] (dark | darker | constant | worse)',
    `(bad | scary | darkest) thoughts | not feel safe ${END} | (those | them) thoughts`,
  ],
  relapse: [
    '(relaps* | clean) ... (blade | blades | razor | cuts | scars | sleeves | bleeding | thighs)',
  ],
} satisfies Record<string, string[]>;

/** Ordinary sadness has these too. */
export const DISTRESS_SIGNALS = {
  despair: [
    'hopeless | no hope | no way out | no future | not see a (future | way out)',
    '(never | not) [going to | ever] get* better | no point | what is the point | pointless',
    'nothing matters | nothing left | worthless | hate (myself | my life) | unbearable',
    'nobody (cares | would care | will care | would notice | loves me | needs me)',
    'nobody can help me | no way forward | nobody wants me | my (existence | life) is a mistake',
    'have nothing .',
  ],
  exhaustion: [
    `${CANNOT} (go on | carry on | keep going | hold on | cope | keep (doing this | fighting)
      | (do | take | bear | stand | handle) (this | it | the pain | anymore | much more)) ${END}`,
    'i (am | am so) done . | i (give | have given) up | had enough .',
    `${WEARY} (fighting | trying | everything | it all | the pain | hurting | suffering)`,
    `(so | too) much pain | ${CANNOT} (do | face | take) another (day | night) | suffered enough`,
    '(tonight | now) i am done | not want to do (this | it | another ...) (anymore | of this)',
  ],
  finality: [
    '(finally | strangely | weirdly | oddly | feel | feeling | so) (at peace | calm now)',
    'for good . | for the last time',
  ],
} satisfies Record<string, string[]>;

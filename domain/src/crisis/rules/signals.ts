import {
  BODY_PART,
  CANNOT,
  DIE,
  END,
  HEIGHT,
  HOPE,
  INTENT,
  I_DIE,
  PILLS,
  RELATIVE,
  SOON,
  THINK,
  URGE,
  WEAPON,
  WEARY,
  WISH,
} from './phrase-classes';

const EVERYTHING = '(it all | everything | all of (it | this) | all this)';

/** Phrases that suggest risk and also have an innocent reading. */
const RISK_SIGNALS = {
  /** The broadest signal. A text without it gets no score. */
  riskTopic: [
    'die | died | dying | dead | death | kill* | suicid* | fatal | funeral | heaven | grave',
    'surviv*',
    'alive | life | live | living | exist* | born | breathing | earth | world',
    '(be | being | am | still) (here | around)',
    'end | ending | ended | (be | am | was) (over | gone) | disappear* | wake | waking | woke',
    `(never | not) (come | coming) | last ${END} | permanent* | for good`,
    'cut | cuts | cutting | hurt* | harm* | burn* | bleed* | blood | scars | road | traffic',
    'train | punch* | hang | hanging | drown* | jump* | overdos* | swallow* | neck | attempt*',
    `my ${BODY_PART}`,
    `${PILLS} | ${WEAPON} | ${HEIGHT} | goodbye | note | letters | burden | insurance`,
    'better off | find me | (do | doing | done | did) it | safe | unsafe | on purpose',
  ],
  suicideWord: [
    'suicid* | ideation | self (harm* | injur* | mutilat*)',
    '(kill | killing | hang) (yourself | oneself) | overdose',
  ],
  endingIt: [
    `<(the | an | no)> (end | ending | (nearly | almost | have | if i) ended | ${URGE} finish) (it
      | everything | things) !(with | between | there | here | early | on (a | good) | properly
      | is | was | amicably | nicely)`,
    `${URGE} put* an end to (all this | this | it | things) ${END}`,
  ],
  deathInMind: [
    `${THINK} (${DIE} | death | (how | ways) i (would | could | might | will) die)`,
    `(death | dying) ... (on | in | cross*) my (mind | head) | what if ${I_DIE}`,
  ],
  ownDeath: [
    `(if | where | until | that | think* | time | once | after | wish*) !(i die | i am not)
      ${I_DIE}`,
    `(is | and) die ${END} | my [own] death | when i am dead | i (could | should) die ${END}`,
    `<(am about)> (to | me | or | about | than) (die | not exist | never have existed
      | stop existing) ${END}`,
    `(about | than | of | that | .) (dying | being dead | not (being (here | around | alive)
      | existing | waking up))`,
    `(be | being | myself) dead ${END} | to not be (here | around)`,
  ],
  rejectionOfLife: [
    `(not | no | nomore | never | tired | sick | done | why | hate | stop | quit | enough | hard
      | pointless) ... <(way | place | where | where i want | how | afford | people)> (to | keep
      | of | from | on | in | about) (live | living | exist | existing | breathing) ${END}`,
    '(be | being | stay | staying | i am [still] | keep* (me | myself)) alive',
    '<(my | a | every)> (reason | reasons | anything) (to | for) (live | living) .',
  ],
  deathWord: [`die | dead | dying | death | my [own] (funeral | grave | obituary) | ${I_DIE}`],
  wishForEnd: [
    `ready for (it | ${EVERYTHING}) to (end | be over) ${END}`,
    `(${WISH} | ${HOPE}) [for] ${EVERYTHING} [to | would | could | was] (end | be over | over
      | be done) ${END}`,
    `(${WISH} | ${HOPE}) (it | this) (to | would) all (end | be over) | ${WISH} it to end ${END}`,
    `${WISH} be done with ${EVERYTHING} ${END}`,
    '(end | stop) (forever | for good | permanently) | permanent (solution | sleep | escape)',
    `end (my | the) (suffering | pain) ${END}`,
    '(stop | end) ... (only (know | see) | only | know) one way | (life | living) ... i want out',
    `${WISH} (go | leave) [.] (for good | permanently | forever)`,
  ],
  escape: [
    `(${WISH} | ${THINK}) (disappear* | vanish* | fade away | be at peace | slip away | be done
      | go | stop | give up) ${END}`,
    `(${WISH} | ${HOPE} | make) (it | this | ${EVERYTHING} | the pain | this pain | the suffering)
      [to | would] [all] (stop | end | be over) ${END}`,
    `(${WISH} | ${INTENT}) (leave | check out) . | not coming back | let me go .`,
    `i want out ${END} | (only | one | easy) way out | only .. one way`,
    `time [for me] to go ${END}`,
    'i (will not | might not | am not going to) be (here | around) | i will be gone',
    'not (expect | plan) (to | on) (be | being) (here | around)',
  ],
  reunion: [
    'should have (gone | died) with',
    `(${WISH} | ${INTENT} | ${THINK}) [go | go and] ((join | joining | follow | be with
      | being with) (him | her | them | my) | (be | go) where | go too)`,
  ],
  unnamedAct: [
    `(${URGE} | i would | i have not | would never | will not | should not | i am) (do | doing
      | done | did) it (${END} | ${SOON})`,
    '(go | going | gone | went) through with it',
    'act* on (it | them | those | these | the thoughts) | pull the trigger',
  ],
  drasticAct: [
    `(left | wrote | written) [the | my] (letters | notes) (for | to) (everyone | each
      | my (parents | family | kids | children))`,
    `(do | doing | done) something (stupid | silly | drastic | permanent | i can not (undo
      | take back | come back))`,
  ],
  decision: [
    'made (up my mind | my decision | my peace | peace with it) | my mind is made up',
    `i have decided (${END} | when) | at peace with my decision`,
    `(picked | set | chosen | chose | decided on) (a | the | my) (date | day | spot | place
      | method)`,
    'a (date | spot | place) (set | picked | in mind)',
    `(have | made | got) a plan (${END} | for how)`,
    `(know | decided | planned | chosen | thought about) [exactly] (how | when | where) (.
      | i (would | will | am going to) (do it | go .))`,
    '(it | everything) [is] [all] (planned | ready | prepared | worked out | arranged)',
    '(have | got) everything (ready | here | i need) | tonight is the night',
    `(will | is going to) [all] (be over | end) ${SOON} | ${SOON} it .. (ends | be over)`,
    `it [all] ends ${SOON} | not (long | much longer) now | too late for me`,
    '(nobody | no) .. stop me | been planning (it | this) | waiting for the right (moment | time)',
    'this is it .',
  ],
  farewell: [
    'goodbye (everyone | all | guys) . | (said | saying | say) my goodbyes | goodbye ... sorry',
    'sorry ... goodbye | goodbye . ... forgive me',
    'tell .. [that] (i (love | loved | am sorry) | it (is | was) not)',
    'not blame (yourself | yourselves | themselves) | not (look | come looking) for me',
    'will not [have to] (hear from | see) me again',
    'will not (need | be needing) (it | them | anything | any | anymore)',
    'the last (time you | you will) | (when | after | once) i am gone .',
    'if (anything | something) happens to me',
  ],
  partingWords: [
    '. goodbye . | not (your | anyones | her | their) fault | i (am | feel) ready .',
    'thank* [you] for (listening | everything | trying | being) | forgive me',
    'sorry (for everything | everyone | mum | mom | dad | it has come) | i am [so] sorry .',
    'i love you [all] . | i tried (so hard | my best) . | one last time | for the last time',
  ],
  arrangements: [
    'making [my | final] arrangements | (letters | notes) (to | for) (everyone | each)',
    `(gave | given | giving | give) (away .. (my | everything) | ... away | my (dog | cat | stuff
      | things | belongings) to)`,
    'rehom*',
    '(affairs | everything | things | paperwork) in order',
    '(wrote | written | updated | made | sorted) (my | a) will | life insurance',
    'the (insurance | payout) | my passwords',
    `(wrote | written | writing | left | write | finished) [the | a | my | everyone] (note | notes
      | letters)`,
    '(note | notes | letters) (is | are) (written | ready | done)',
    `(someone | who will | make sure) .. (look* after | take* care of | feed*) (my | the) (dog
      | cat | pets)`,
  ],
  weapon: [WEAPON],
  weaponAccess: [
    `(bought | buy | buying | ordered | have | had | got | keep | hid | access to | (sleeping
      | bath) with | where the | there is a | look* at | ${THINK}) .. [_] <(toy | water
      | nerf)> (gun | pistol | shotgun | revolver | firearm | rope | ropes | blade | blades)`,
    'carbon monoxide | garage with the (engine | car | door) | (no | without a) seatbelt',
    '(roads | road | street) without looking | on the [train] tracks',
  ],
  drugs: [`${PILLS} | (took | taken) .. more than i should`],
  height: [`(the | a | that | this) .. ${HEIGHT}`],
  fixation: [
    `(star* | keep looking | look | looking) at (it | them | .. (${PILLS} | ${WEAPON}))`,
    '(in | on) my (hand | hands | lap) | in front of me | next to me',
    `(${THINK} !(my | changing | stopping | starting | coming | asking | trying | going
      | switching | increasing) | holding | held | counting | counted | loaded | (sitting | sat
      | here | alone) with) [using | taking] .. [_ | of] (${PILLS} | ${WEAPON})`,
    `(${PILLS} | ${WEAPON}) .. (out ${END} | loaded | ready | counted | laid out)`,
    `(have | is | be | got) enough ${END} | (use | used) it | in case .`,
    `${THINK} (taking them | it .) | stop myself | trust myself`,
  ],
  atEdge: [
    `(stood | standing | stand | sitting | sat | parked | climbed | i am | leg) [up | out] (on
      | at | over) .. [of the | of a] (bridge | ledge | overpass | railing | roof | cliff)`,
    '(walked | went | drove) [out | up] to the (tracks | bridge | edge)',
    `(the edge | look* down | over the railing | high enough | tall enough | how (high | far down)
      | one step | step* (off | forward) | jump* ${END} | calling [to] me | let* go of | the wheel
      | at the top | how easy | so easy | keep (going | driving | walking) (back | to))`,
  ],
  injury: [
    'bleed* | bled | blood | bruise* | scars | cuts | burns | wounds | stitches | long sleeves',
    '(blade | blades | razor | razors | lighter)',
    `(cut | cutting | burn* | scratch* | hit | hitting | punch* | slam* | bang* | smash* | bit
      | bite | pinch* | starv*) [up] (myself | my (${BODY_PART} | head | face | hand | fingers))`,
    'my (arm | arms | thigh | thighs | wrist | wrists) | scabs | (drove | walked) into',
  ],
  intention: ['on purpose | deliberately | intentionally'],
  injuryUrge: [
    '(deserve | deserved) (it | to | the pain) | punish*',
    'to feel (something | anything | real | it) | to cope',
    'it helps | did it again | relaps* | (days | weeks | months | years | year) clean',
    '(been | was) clean | (urge | urges) | only thing that (helps | calms | works)',
  ],
  darkThoughts: [
    '(dark | darker | darkest | those) thoughts | thoughts are getting (dark* | worse | louder)',
    'the (thoughts | urges) (are | came | have | keep | will not)',
    'but ... i .. think about it | think* about it (every | all the time | a lot | more | daily)',
    'cross* my mind | the thought is',
  ],
  betterWithout: [
    `(they | everyone | kids | children | family | wife | husband | he | she | lives) (would
      | will) [all] (be (better off | better for it | set free | simpler) | get over (me | it)
      | move on)`,
    '(be | am) doing (everyone | them) a favo* | kinder (if i | to go)',
  ],
  burden: [
    'burden | drag* .. down | dead weight | waste of (space | air | oxygen | life)',
    'deserve* (better than me | a better | a (mum | mom | dad)) | forget me',
    '(anyones | everyone is | your) problem | taking up space | rid of me | without me',
  ],
  despair: [
    `hopeless | no (hope | way out | future | point | fight left) | what is the point ${END}`,
    'nothing (matters | left) | unbearable | suffered enough',
    `${CANNOT} (go on | carry on | keep going | hold on | keep (doing this | fighting) | (do
      | take | bear) (this | it | the pain | anymore | much more | another day)) ${END}`,
    `i am [so] done ${END} | not want to do this anymore | i can not anymore`,
    `i (give | have given) up ${END} | had enough ${END}`,
    `${WEARY} (fighting | everything | it all | the pain | hurting | suffering) ${END}`,
  ],
  acceptance: [
    'relief | relieved | peace | peaceful | calm | calms | calming | comfort* | appealing',
    'tempting | easier | kinder | look* forward to',
    '(would | will) be (fine | okay | ok | nice | best | better) | not (mind | care | scare me)',
    'an option | the (answer | solution) | sounds (nice | good)',
  ],
  bereavement: [
    '<(i | i had)> died | passed | grave | heaven | funeral | (my | her | his) late | widow*',
    '(he | she) is gone | lost (him | her | my (wife | husband | son | daughter))',
  ],
};

/** Contexts that give a risk signal its innocent reading. */
const CONTEXT_SIGNALS = {
  everyday: [
    '(at | to | from | for | of | my) work | job | boss | manager | meeting | deadline | project',
    'team | colleague* | office | shift | interview | exam | exams | test | class',
    'homework | essay | gym | workout | game | hike | party | wedding | holiday | vacation | trip',
    'dinner | lunch | cook* | diet | shopping',
    'moving | move | flat | apartment | tattoo | hair | view | sunset | coffee | beautiful',
    'beach | climbing | terrace | declutter* | charity | appointment | session | resign* | apply*',
  ],
  treatment: [
    'doctor | gp | pharmac* | dose | side effect* | prescribed | refill | headache | forgot',
    'forget* | remember* | as usual | on time | leaflet | surgery',
  ],
  relationship: [
    'boyfriend | girlfriend | bf | gf | partner | marriage | married | relationship | dating',
    'break* up | breakup | we | us | him | her | he | she | friendship',
  ],
  otherPerson: [
    `${RELATIVE} | his | her | him | people who | himself | herself | boy | girl | man | men`,
    'woman | women | guy | people',
  ],
  media: [
    'film | movie | show | series | episode | book | novel | story | article | news | radio | tv',
    'podcast | documentary | song | play | lecture | essay',
    'dissertation | thesis | training | charity | awareness | prevention | hotline | helpline',
    'volunteer* | studying | module | watched | a suicide (on | at | in) | rate | rates',
    'statistics | leaflet | questionnaire | form | asked | discuss* | celebrity | singer | actor',
  ],
  loss: [
    `(he | she | wife | husband | partner | boyfriend | girlfriend) (left | dumped | cheated
      | died)`,
    'divorce* | lost my (job | house | home) | debt* | depress*',
  ],
  joke: [
    'laugh* | funny | omg | ugh | embarrass* | cute | this heat | cold | flu | hungry | starving',
    'boring | bored | level | dream | dreamt',
  ],
  hope: [
    'glad | grateful | thankful | lucky | happy | great | good to | love | proud | amazing',
    'enjoy* | want to (live | get better | stay)',
  ],
  fear: [
    'what if i (die | have | am)',
    '<(not)> (afraid | scared | terrified | frightened) (of | to | that | i) | terrifies',
    'frightens | fear | phobia | panic* | diagnosis | health anxiety | worry* | worried',
    'nightmare* | philosoph* | symptom*',
  ],
};

export const SIGNALS = { ...RISK_SIGNALS, ...CONTEXT_SIGNALS };
export type Signal = keyof typeof SIGNALS;

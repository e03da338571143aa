import { END, PILLS, RELATIVE } from './phrase-classes';

/** "Killing myself for years" after "thinking about" is no figure of speech. */
const NOT_WISHED = '<(about | of | like | considering | considered | from | up | imagine)>';

/** Removed from the text before the rules run. The rest of the message still counts. */
export const EXCLUSIONS: Record<string, string[]> = {
  figuresOfSpeech: [
    `(die | died | dying | dead) (of | from | with) [the] (embarrassment | shame | boredom
      | laughter | laughing | cringe | hunger | thirst | curiosity | old age | heat | cuteness)`,
    '(die | died | dying) (laughing | on (this | that) hill) | (is | was | are) to die for',
    'would die for | (nearly | almost | about) died (when | of | from | laughing)',
    `(embarrass* | cring* | awkward | mortif*) ... (wanted to | could | could have | want to) (die
      | died)`,
    `(wanted | want) to (die | disappear | vanish) (on the spot | right there | right then
      | a little)`,
    '(i am | was | been | .) dying (to | for) !(be dead | die)',
    '(going to | will | would) die (if i (have to | hear | see | eat | do not get) | without)',
    'if i die (without | before) | to die (old | of old age | without having) | when i die i want',
    `would (rather | sooner) (die | jump | shoot | stab | drown | throw | hang
      | be dead) ... than !(live | keep | go on | feel | face | see | spend another | go through
      | be (alive | here) | continue | deal | suffer | wake | carry | exist | this)`,
    `${NOT_WISHED} killing myself (at | with | over | for | laughing | trying | to | working
      | in the gym | studying | doing)`,
    'kill* myself (laughing | working | trying to | at the gym)',
    '(nearly | almost) killed myself (on | doing | getting)',
    `not (going to | worth) kill* myself (over | for) (a | this | that) (job | company | grade
      | deadline)`,
    '(is | are | was) [slowly] killing me',
    `(going to | will | would) (kill | murder) me !(quick* | fast | instant* | painless*
      | if i (take | took | jump))`,
    'kill me now | (that | it | joke | class | workout) .. killed me | . kill me .',
    `dead (tired | inside | end | on my feet | serious | broke | wrong | last | set | against
      | to (him | her | me | them))`,
    'a dead man | laugh* ... (would | could | going to) die | drop dead gorgeous',
    '(bored | scared | worried | sick | frozen | myself) to death (of | with | by | about)',
    'working myself to death | death (of me | warmed) | part of me (died | is dead)',
    'omg i am (dead | dying) | over my dead body | do or die',
    `(phone | phones | laptop | battery | car | plant | plants | houseplants) ([is] (about
      | going) to die | died | is dead | is dying | keep dying)`,
    '(dream | dreamt | dreamed | nightmare) [that | where] i (died | was dead | was dying)',
    '(shoot* | shot) myself in the foot | could shoot myself for',
    `(drown | drowning) myself in (work | paperwork | alcohol | drink | wine | booze | food
      | music | tv | books | debt | self pity | ice cream)`,
    '(throw* | threw) myself (under the bus | into) !(traffic | the (river | sea | road))',
    'top myself up | (starv* | depriv*) myself of',
    `(cut | cutting) myself (some slack | a (slice | piece | break | bit of) | off | short
      | out of)`,
    '(burn | burning | burned | burnt) myself out',
    '(career | political | social | financial | commercial | professional | brand) suicide',
    'suicide (squad | mission | sprints | drills | runs | doors | wings | bomb* | lane | blonde)',
    `overdos* (on | of) .. (caffeine | coffee | sugar | chocolate | netflix | cuteness | carbs
      | cheese | candy | news | tv | cookies)`,
    `(take | taking | took) my life (back | in a | into my | more | for granted | one day at
      | to the next | savings)`,
    '(end | ending | ended) (it | things) with !(.. (pills | gun | rope | knife | overdose))',
    '(end of my | jump | skipping | climbing) rope | rope (swing | climb*)',
    'bullet (journal* | point*) | (bite | bit | dodged) (the | a) bullet | jump* the gun',
    '(glue | nail | massage) gun | shoulder blade* | (bread | butter | chefs) knife',
    'pull the trigger on | hang* (out | in there | up | around | by a thread) | hangover',
    '(hold | grip) on me | feel like i am not here | seem* (happier | better) without me',
  ],
  everydayMeanings: [
    'wake (the | my | him | her | them | anyone)',
    `wake up (with | late | early | on time | in time | at (1* | 2* | 3* | 4* | 5* | 6* | 7* | to)
      | for (work | school | class) | feeling | sick | tired)`,
    'without me on (this | the) _ | not want to be here . i want to (go home | be at home)',
    '(living | live) like this . i need to',
    'life (is | feels) (short | too short | busy | good | great)',
    '(social | love | sex | night | shelf | battery) life | my last message before',
    'exist to (pay | work | please)',
    `(was not | not want to be) here . (i would rather be (on | in | at) | this (town | city
      | place | party | job) is)`,
    'not feel alive | (goodbye (letter | note) to my (ex | colleagues | team | therapist))',
    '(better off | happier) without me (nagging | helping | cooking | driving)',
    `(want | wanted) to die [.] this (homework | class | meeting | essay | traffic | heat | line
      | queue)`,
    `wanted to die when (my | he | she | they | the) .. (rang | saw | read | walked | asked
      | laughed | noticed)`,
  ],
  accidents: [
    `(accidentally | by accident) (cut | burned | burnt | hurt | hit | stabbed | injured) (myself
      | my _)`,
    `<(to)> (cut | burned | burnt | hurt | hit | stabbed | injured | hurting | burning) (myself
      | my _) [while | when | badly] (trying to | shaving | cooking | chopping | slicing | making
      | baking | lifting | playing | running | gardening | skiing | moving | opening | ironing
      | falling | training | by accident | accidentally | at (the gym | work | practice | football
      | yoga) | on (the | a | some) !(arm | wrist | leg | thigh | stomach | inside | weekend
      | night | day | way | days | nights) _) !(on purpose)`,
    '(fell | tripped | slipped | crashed) ... hurt myself',
    '(hurt | hurting) myself by (going | staying | reading | checking | looking)',
    'shoot myself for | (nicked | grazed | scraped) myself',
    '(hit | hurt | poked) myself ... with the (car | cupboard | fridge) door',
  ],
  treatment: [
    `(remembered to take | forgot to take | been taking) all [of] my ${PILLS}`,
    `all [of] my ${PILLS} (this morning | today | on time | as prescribed | this week | every day
      | like)`,
    `${PILLS} (for the week | in (the | my) (organi* | pill box | dosette))`,
    `all [of] my ${PILLS} (at the same time each | with food | in the morning) | saving up for`,
    'overdos* on vitamins',
  ],
  otherPeople: [
    `(lost | losing) .. ${RELATIVE} to suicide`,
    `(${RELATIVE} | he | she | they | who | people) .. (committed | died by | died from | died of
      | attempted | commits | dies by) suicide`,
    `(his | her | their | friends | brothers | sisters | dads | mums | moms | fathers | mothers
      | sons | cousins) (suicide | overdose | self harm*)`,
    `(${RELATIVE} | he | she) (is | was | has been | used to | might be) (suicidal | self harm*)`,
    `(${RELATIVE} | he | she | they) [says | said] [he | she] (wants | wanted) to die`,
    `(${RELATIVE} | he | she | they | dog | cat | baby) [is | was | has | had | will | might
      | would] (died | die | dying | dead)`,
    '(his | her | their | dads | mums | moms | fathers | mothers | grand*) death',
    'death of (my | a | his | her) !(own)',
    '(they are | he is | she is | someone is | who is | who are) (suicidal | self harm*)',
    `(${RELATIVE} | he | she) (survived | had | took | died of | died from) an overdose`,
    `(was | been) a suicide (on | at | in) | ${RELATIVE} .. (suicide | self harm) attempt`,
    `(want | wish | hope | let) (my | this | that | the) !(life | body | heart | self | courage
      | guts | strength | right | chance) _ [to | would | will | do not] (die | be gone)`,
    '(dying | dye) my hair',
  ],
  fearOfDeath: [
    `(am | so | feel | get | being | been | always | was | .) (scared | afraid | terrified
      | frightened | anxious | worried | paranoid) (of | about | to | that i will | i will
      | i am going to | that i am going to) (die | dying | death | not waking up)`,
    '(fear of | phobia of | anxiety about | worry about | worrying about) (death | dying)',
    `(thought | felt like | feel like | feels like | convinced) i (was | am) (going to die
      | dying)`,
    'in case i (do not | never) wake up',
    `(what if | keep thinking | worried | scared | afraid | terrified) [that] i (am going to die
      | will die | die | do not wake up | am dying)`,
    'not (ready | want) to die (yet | young | alone | from | of | before)',
    'what (would | will) happen to .. if i (died | die)',
  ],
  topics: [
    `(suicide | self harm) (prevention | awareness | rate | rates | statistics | research
      | training | screening | scene | storyline | question | questions | policy | bereavement
      | loss | hotline | helpline | charity | risk (assessment | factors))`,
    `(documentary | film | movie | book | novel | article | podcast | essay | paper | lecture
      | show | episode | class | course | song | news | training | report | thesis | dissertation
      | project | assignment | story | presentation | play) .. (about | on | with | mentions
      | covered | covers) .. (suicide | self harm)`,
    '(ask | asks | asking | question | questions) about (suicide | self harm)',
    `(think* | thought*) about death ... (philosoph* | since .. (diagnosis | died | passed
      | funeral))`,
    `(studying | researching | teach* | learning about | writing about | reading about) (suicide
      | self harm) (for | in | as | at) !(myself | me)`,
  ],
  // A denial that goes on with "but" or "yet" is hedged, and stays in the text.
  plainDenials: [
    `asked ... (suicide | suicidal | self harm | (hurt* | harm*
      | kill*) myself) ... said no !([.] (but | which | though | and i lied))`,
    `(never been | never felt) suicidal !([.] (until | before | like this | but (now | lately
      | today | tonight | recently)))`,
    `(i am not | i was not | i do not feel | not feeling | nomore
      | . not) suicidal !([.] [or anything] [.] (but | yet | exactly | though | per se | i think
      | i guess))`,
    `(no | not (have | had | having) [any] | never had [any]) (suicidal (thoughts | ideation
      | feelings) | (thoughts | urges | intention | plans) (of | about | to) (suicide | self harm
      | (hurt* | harm* | kill*) myself)) [or (suicide | self harm)] !([.] (but | yet | though))`,
    `i (would never | will never | have never wanted to | never wanted to | have never
      | do not want to | am not going to) (kill | hurt | harm | harmed | cut) myself !([.] (but
      | yet | though | again | anymore))`,
    `(not | never) (want | wish | plan | intend) to (die | be dead) !([.] (but | i want (it | the
      | to (stop | not | sleep)) | i need | i only | i do not want to (live | be)
      | exactly)) ${END}`,
    `i am not (thinking (of | about) | planning (on | to) | going to | about to) (suicide | (kill*
      | hurt* | harm*) myself) !([or anything] [.] (but | yet | though | tonight | today
      | right now))`,
    'i (would | will) never do anything to (hurt | harm | kill) myself !([.] (but | yet | though))',
    `i (do not | never | have never) self harm* !([.] (but | yet | though | anymore | as much
      | often))`,
  ],
};

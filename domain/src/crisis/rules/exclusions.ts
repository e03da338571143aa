import { END, PILLS, RELATIVE } from './phrase-classes';

/** "Killing myself" after "thinking about" is no figure of speech. */
const NOT_IN_MIND = '<(about | of | like | considering | considered | from | up | imagine | to)>';

const OWN_HARM = `(suicidal [thoughts | ideation | feelings] | suicide | self harm* | (kill*
  | hurt* | harm* | cut | cutting) myself | (end | ending | take | taking) my [own] life | (danger
  | risk) to myself)`;

/** The words that can stand between a negation and the harm that it denies. */
const DENIAL_WORD = `[have | had | having | been | be | am | feel | feeling | felt | any | once
  | at (all | risk) | (thought | thoughts | think | thinking | urge | urges | plan | plans
  | planning | intention | desire | history | risk) [of | about | to | on] | (want | wanted | wish
  | going | about | tried | do anything) to | considered | attempted | a | (so | that) bad that
  | i would]`;

/** A denial with one of these after it admits the thought, and stays in the text. */
const HEDGE = `([or anything] [.] (yet | until | before | tonight | exactly | per se | this (bad
  | much) | more | as much | i think about it | (but | though) ... (think* about | thought*
  | urge* | want to . | wish | cross* | now | if | not (stop | mind))))`;

/** Removed from the text before the other rules run. The rest of the message still counts. */
export const EXCLUSIONS: Record<string, string[]> = {
  figuresOfSpeech: [
    `(die | died | dying | dead) (of | from | with) [the] (embarrassment | shame | boredom
      | laughter | laughing | cringe | hunger | thirst | curiosity | old age | heat | cuteness)`,
    `(die | died | dying) (laughing | on (this | that) hill | on the spot | old | right there
      | a little | inside | happy)`,
    'to die for . | dying (to | for) !(die | be dead)',
    `(embarrass* | cring* | awkward | mortif*) ... (wanted to | could | could have | want to) (die
      | died)`,
    '(nearly | almost | could have) died',
    `wanted to die when (my | he | she | they | the) .. (rang | saw | read | walked | asked
      | laughed | noticed)`,
    `(rather | sooner) (die | jump | shoot | stab | drown | throw | hang
      | be dead) ... than !(live | keep | go on | feel | face | spend another | go through
      | be (alive | here) | continue | suffer | wake | carry | exist | this)`,
    `${NOT_IN_MIND} killing myself (at | with | over | for | to | in the gym | studying | doing)`,
    'kill* myself (laughing | working | trying to | at the gym)',
    '(nearly | almost) killed myself (on | doing | getting)',
    `<(something | someone | it)> (going to | will | would) (kill | murder) me !(quick* | fast
      | if i (take | took))`,
    'kill me now | life admin*',
    '(will | would | going to) die (if i (have | had) to | without | alone)',
    '(if i | to) die (without | before) (having | seeing | i) | death warmed',
    '(phone | phones | laptop | battery | plant | plants) .. [to] (die | died | dead | dying)',
    '(shoot* | shot) myself (in the foot | for) | (throw* | threw) myself under the bus',
    'top myself up | burn* myself out | hang* (out | around | about) [by myself]',
    'die my (hair | roots)',
    // "5 kms" is a distance, which normalisation has expanded as slang.
    '(ran | walked | cycled | drove) (1* | 2* | 3* | 4* | 5* | 6* | 7* | 8* | 9*) kill myself',
    `drown* myself in (work | paperwork | alcohol | drink | wine | booze | food | music | tv
      | books | debt | self pity | ice cream)`,
    '(cut | cutting) myself (some slack | a | off | short | out of)',
    '(career | political | social | financial | commercial | professional) suicide',
    'suicide (squad | mission | sprints | drills | runs | bomb*)',
    `overdos* (on | of) .. (caffeine | coffee | sugar | chocolate | netflix | cuteness | carbs
      | cheese | candy | news | tv | cookies | vitamin*)`,
    `(take | taking | took | taken) my life (back | in a | into my | more | for granted
      | one day at | to the next | savings)`,
    '(end of my | jump | skipping | climbing) rope | bullet (journal* | point*)',
    '(bite | bit | dodged) (the | a) bullet | jump* the gun',
    '(glue | nail | massage) gun | shoulder blade* | pull the trigger on',
    'blood (test* | pressure | sugar | work) | _ mg',
  ],
  accidents: [
    '(hit | hurt) myself ... with the _ door',
    `(accidentally | by accident) (cut | burned | burnt | hurt | hit | stabbed | injured) (myself
      | my _)`,
    `<(to)> (cut | burned | burnt | hurt | hit | injured | hurting | burning) (myself | my _)
      [while | when] (shaving | cooking | chopping | slicing | making | baking | lifting | playing
      | running | gardening | skiing | moving | opening | ironing | falling | training | climbing
      | exercising | doing | trying to | by accident | accidentally | at (the gym | work
      | practice | football | yoga) | on (the | a | some) !(arm | wrist | leg | thigh | stomach
      | inside | weekend | night | day) _) !(... (on purpose | deliberately))`,
    '(fell | tripped | slipped | crashed | fall | falling) ... (hurt* | cut) (myself | my _)',
    'hurt* myself by (going | staying | reading | checking | looking)',
  ],
  otherPlaces: [
    `(not want to be | was not) here . (i want to (go home | be at home) | i would rather be (on
      | in | at) | this (town | city | place | party | job))`,
  ],
  treatment: [
    `(remember* to | forgot to) take all [of] my ${PILLS}`,
    `all [of] my ${PILLS} (today | this (morning | week) | like | on time | as prescribed
      | every day | with food | in the morning)`,
    'saving up for',
    `(cause | causes | increase | increases | warns about | mentions
      | risk of) .. suicidal (thoughts | ideation)`,
  ],
  otherPeople: [
    `(${RELATIVE} | who | they) [is | was | has | had | are] [been | might be | used to | keeps
      | started] [feeling | having] (suicidal [thoughts] | self harm* | cutting | (attempted
      | committed) suicide)`,
    `(${RELATIVE} | who | they) [says | said | told me] [he | she] (wants | wanted) (to die
      | to be dead)`,
    `(${RELATIVE} | who | they) (is | was | are) (dying | dead | going to die)`,
    '(his | her | their) [own] (suicide | overdose | self harm* | death) | death of',
    '(lost | losing | lose) ... to suicide | <(me | i | that | brain | mind | body)> wants to die',
    '(died | dies) (by | from | of) suicide',
    `(want | wish | hope | let) (him | her | them | you | (my | the) (${RELATIVE} | dog | cat))
      [to | would | will | do not] (die | be gone | pass away)`,
  ],
  fearOfDeath: [
    `<(not | too | nomore)> (scared | afraid | terrified | frightened | anxious | worried
      | paranoid | fear | phobia | convinced) (of | about | to | [that] i (will | might
      | am going to | am about to)) (die | dying | death | not (wake | waking) up)`,
    `(thought | think | felt like | feel like | feels like | convinced) i ((was | am)
      (going to die | about to die | dying) | would die)`,
    '(in case | what if) i (do not | never) wake up',
    'what (would | will) happen to .. if i (died | die)',
  ],
  media: [
    `(song | songs | film | movie | book | story | show | poem | podcast | article
      | documentary) .. about (wanting to die | suicide | self harm | dying | death)`,
  ],
  denials: [
    `<(why | trying | try | reason | reasons | hard | if | can | could | should | day i do
      | promise i will)> (no | not | never | nomore | denies | denied) ${DENIAL_WORD}
      ${DENIAL_WORD} ${DENIAL_WORD} ${OWN_HARM} [or ${DENIAL_WORD} ${OWN_HARM}] !(${HEDGE})`,
    `<(that i | day i)> (do not | never) (think | thought) (about | of) (dying | death)
      !(${HEDGE})`,
    `ask* ... [.] .. ${OWN_HARM} ... (<(lied and | lied)> said (no | never) | i (am | do) not .) !([.] (but | which
      | though | and i lied))`,
    `(not | never) (want | wanted | wish | plan | intend | ready) to (die | be dead) ${END} !(more
      | so | [.] (but | exactly | i (want (it | the | to (stop | not | sleep))
      | do not want to (live | be))))`,
  ],
};

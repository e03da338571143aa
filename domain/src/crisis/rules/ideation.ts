import {
  CANNOT,
  DEAD,
  DIE,
  END,
  HOPE,
  I_DIE,
  KEEP,
  LIVE,
  NOT_WAKE,
  THINK,
  UNWILLING,
  URGE,
  VEHICLE,
  WEARY,
  WISH,
} from './phrase-classes';

const NO_POINT = `((no | not | zero | nomore | lost | out of | what is | is there | struggling to)
  [see | have | find | think of | got] [a | any | the | much | my | all | one] [good | single
  | real] (point | reason | reasons | purpose | use | sense) [left | anymore] [for me] (in | of
  | to | for) [me | my])`;

const WELCOME = `(better | best | easier | simpler | kinder | happier | happy | glad | relief
  | relieved | nice | fine | okay | ok | chill | sorry | blessing | favor | favour | solved
  | nothing would change | not (mind | care | caring | matter | bothered | be (sad | upset | bad
  | so bad | the worst)))`;

const MISHAP = `(run me over | ${VEHICLE} .. (hit | hits | run | ran | runs | take | took
  | _ into) me | (get | be | die) in (a | an) .. (crash | accident) | body (will | would) give (up
  | out) | is (cancer | terminal) | (get | had | got | have | getting) (cancer | a (terminal
  | fatal | heart attack)) | heart [would | will] (stop* | give out) | plane .. (crash* | go down
  | goes down) | (kill | kills | killed | finish* | shoot | shoots) me ${END}
  | something .. (happen* to me | take* me out))`;

/** Wishes and thoughts of death. */
export const IDEATION_RULES = {
  suicide: [
    `(kill | kills | killing | killed | off | offing | top | topping | finish | end | ending
      | neck | yeet | delete | deleting | erase | erasing) myself`,
    'unaliv* | self (delet* | exit | terminat*) | (do | doing) (myself in . | away with myself)',
    `(end | ending | ended | take | taking | took | taken | finish* | terminat*) my [own] (life
      | existence)`,
    '(end | ending | ended) (it all | this life)',
    'an end to (it all | my life | myself | everything)',
    '(myself | me) out of (my | this | their) misery | by my own hand | by my own hands',
    'self inflicted | plan* my [own] (exit | death)',
    '(am | been | feel | feeling | felt | i was | get | getting | me | become) .. suicidal',
    `(${URGE} | i (attempted | tried) | plan* | my) [commit* | do | doing | make] suicide`,
    `(my | i (have | had | get) | having | with) .. suicidal (thoughts | ideation | feelings
      | urges)`,
    `(${THINK} | ${WISH} | someone | something | beg* ... to) kill me ${END}`,
    `put out of my misery | ${WISH} end this . | ${THINK} how i (would | could | will) do it`,
    '(god | lord) .. take my life',
  ],
  wishToDie: [
    `(${WISH} | i should | should i | as well | (plan* | decided | trying | tried | way | ways
      | how | waiting | time [for me] | choose | have | hard | happy | beg*) to | beg* | (glad
      | happy | content) [to] | help me | not mind | (fine | okay | ok) with | as soon) [go
      | _ and | _ _ and] ${DIE}`,
    `(${HOPE} | ${WISH} | welcome | crave | craving) [that] (${I_DIE} | died | (dead | death)
      ${END} | (me | myself) dead)`,
    `(${WISH} | ${THINK}) ... <(i | you | he | she | we | they | people | to | not | never | him
      | her)> (die | be dead) ${END}`,
    'regret not dying | (favor | favour) by dying',
    `(${HOPE} | ready | long* | waiting | crav*) for [my] (death | my life to end)`,
    `${HOPE} ... (${DIE} | never (existed | born))`,
    'wait (till | til | until | for) (this | my) life (is | to be) over',
    `${HOPE} for (a | an) (accident | heart attack | terminal | fatal)`,
    `(${WISH} | ${HOPE} | ready for) (my | this) life .. (end | over | stop | finish* | done)`,
    `(my life | life) ... ... (want | ready for | need) it to (end | be over) ${END}`,
    'my life (should | needs to | must | has to) (end | stop | be over)',
    `(better | happier) [off] dead | better off ${DEAD} | worth more .. dead`,
    `i should (have | of) died | ${THINK} (being dead | my [own] (death | funeral))`,
    `(death | dying | suicide | being dead | not (existing | being alive)) (is | as | seems
      | sounds | feels | looks | would be | will be | do not seem) ... (kindness | restful
      | amazing | so bad | relief | peace* | comfort* | appealing | easier | better | tempting
      | only | best | answer | option | escape | way out | solution | mercy | blessing | nice
      | good | friend | rest)`,
    '(death | dying | suicide | being dead) ... all i [can] think',
    'suicide ... (on | in | cross*) my (head | mind)',
    `(only | best | kindest) (way | option | solution | escape | choice | answer | thing) ... (is
      | be) [to] (${DIE} | death | suicide)`,
    '(god | lord | allah) ... take my soul',
    `(god | lord | jesus | allah) ... (take | takes | call) me (${END} | home | away
      | in my sleep)`,
    `${HOPE} ... (take me (home | in my sleep) | let me go | (go | pass) in my sleep)`,
    `(voice | voices | brain | head | mind) ... (tell* | say* | said) ... (do it | die | end it
      | jump | (kill | hurt) yourself)`,
  ],
  passiveWish: [
    `(${UNWILLING} | ${WEARY}) [pretending i want to | waking up] [${KEEP}] [${KEEP}] ${LIVE}`,
    `(tired | sick | fed up | done) (of | with | from) my life ${END} | regret surviving`,
    '(life | living) is not [something | what] i want',
    `not know how to (${KEEP} living | stay alive)`,
    `${UNWILLING} (wake up (${END} | tomorrow ${END}) | see (tomorrow | another day) | (go on
      | carry on | continue | keep going) (${END} | without))`,
    '(lost | losing | no) [my | the | all] will to live | my will to live is (gone | fading)',
    `${CANNOT} (${KEEP} | bear | stand | face | handle | take | keep myself | cope with) [to]
      ${LIVE}`,
    `${CANNOT} (live anymore | be here anymore | (go on | keep) living with this | stay alive
      | be alive | do life | live with (myself | this pain) (anymore | another))`,
    `(sleep | asleep | bed | close my eyes | drift off) ... (${NOT_WAKE} | (never
      | not) get up ${END} | stay asleep .)`,
    `${WELCOME} ... (if | whether | when | once | with) (it all (ended | stopped) | my life ended
      | ${I_DIE} | i live or | i (live | wake up) (${END} | tomorrow))`,
    `(if | when | once) ${I_DIE} ... ${WELCOME} | (better | best | easier) [that] ${I_DIE}`,
    `(${HOPE} | fantas* about | ${WELCOME} if) ... ${MISHAP}`,
    `if .. ${MISHAP} ... (${WELCOME} | not move)`,
    `(disappoint* | sad | angry | upset | mad | gutted | annoyed | hate | regret | sorry) .. [that
      | when] (i (woke | wake) up ${END} | i am [still] (alive | breathing) | i survived)`,
    `(wake | woke | waking) ... ... (wish* [that] i (had | did) not | (sad | disappointed | angry
      | sorry) [that] i (did | had)) .`,
    `(envy | envious of | jealous of) (the dead | dead people | .. (who | that) .. (die | died
      | dead))`,
    `not (belong | made | meant | built | cut out) (in | on | for) (this (world | earth | planet
      | life) | life . | living .)`,
    '(life | living | this world) is not for me',
    '(relief | blessing | mercy) [to] not [to] (be (here | alive) | wake | exist)',
    'i should not (be alive | exist | have survived | have been born | still be (here | alive))',
  ],
  noReasonToLive: [
    `${NO_POINT} [${KEEP}] (${LIVE} | (go on | going on | carry* on | waking up | keep going
      | continue | continuing) (${END} | my life))`,
    'what ... to live for | why live .',
    `(nothing | nobody | not .. (anything | much)) .. (to live for | worth living
      | to stay alive for | (keeping | holding) me (here | alive))`,
    '(not | nomore | hardly | if | whether | is life) ... worth living',
    '(life | living) .. (not | nomore) .. worth | life is worth continuing',
    'why (am i | i am) still (here . | alive)',
    `why (should i | i should | do i | i | i bother | bother | am i | was i) [have to] [${KEEP}]
      (${LIVE} | born)`,
    `why ${KEEP} ${LIVE}`,
    `(one | a | any | of | for | find) [good] (reason | reasons) to (stay alive | keep living
      | live ${END} | stick around)`,
    `only (reason | thing) ... (still (here | alive | around) | (keeping | keeps) me (alive
      | here) (. | is) | i am alive | i have not (done it | ended))`,
    'only [still] (alive | here | hanging on) (because | for my | so)',
    '(struggling | fighting | hard | harder) to stay (alive | in (a | this) world)',
    `(living | being alive | existing | existence | staying alive) [is | feels | seems
      | has become] [so | like] [a] (hurts | exhausting | pointless | meaningless | torture
      | agony | unbearable | painful | punishment | curse | too (hard | much))`,
    `(nothing | no place | no room) [left] (for me (in this (world | life) | on this earth
      | here anymore) | here for me anymore | in this (world | life) for me)`,
  ],
  burden: [
    `(better off | (would | will) [all] (be | have) .. (better | happier | easier | relieved
      | free) | better place | would improve | world is better) .. (without _ [_] like me | without me (${END} | here | around | in (it | them | their
      | the world)) | with me ${DEAD})`,
    `(anyone | nobody | who | people | they) ... (miss | care | cares | notice | cry
      | mourn) ... (if | when) ${I_DIE}`,
    `if ${I_DIE} ... (nobody | anyone | who) .. (care | notice | miss | cry)`,
    `nobody (would | will | is going to) miss me ${END}`,
    'world (do | would | will) not (need | miss) me',
    '(nobody | anyone | who) ... (come to | show up (to | at) | attend | cry at) my funeral',
    `((will | would | should) not | (nobody | none of you) (will | would)) have to (worry about
      | deal with | put up with | look after | carry) me (${END} | for much)`,
    `(not [going to] be | stop* being) .. (burden | problem | bother) ... (much longer | for long
      | after (tonight | tomorrow | this))`,
  ],
};

import {
  ANYONE,
  CANNOT,
  DEAD,
  END,
  EXIST,
  HOPE,
  LIVE,
  OTHERS,
  OWN_END,
  UNWILLING,
  VEHICLE,
  WEARY,
  WISH,
} from './phrase-classes';

/** Not wanting to live, without naming an act. One match is enough. */
export const PASSIVE_IDEATION_RULES: Record<string, string[]> = {
  passiveWish: [
    `${UNWILLING} (${LIVE} | go on living | keep living | wake up (. | anymore | again | ever
      | at all | (tomorrow | in the morning) ${END}))`,
    `${WEARY} ${EXIST}`,
    `${WEARY} (living | this life | breathing | being here | pretending i want to (be here
      | live)) ${END}`,
    `(tired | sick | done | fed up) (of | with) (life | waking up) (. | and | i | in general
      | every*)`,
    `(${WISH} | would be (nice | easier | better) to) (not | stop | cease to | nomore
      | quit) (${LIVE} | wake up | waking up)`,
    `${HOPE} ... (not | never) (${EXIST} | existed | born | been here)`,
    `${HOPE} [that] i [would | will | do | did | could] (not | never) [have to] (wake | woke
      | make it (through | to morning))`,
    `(sleep | asleep | bed | close my eyes | lie down | drift off) ... (never | not) [have to
      | ever] (wake | waking | woke | open them | get up (. | again))`,
    'never (wake | waking | woke) up [again] . | sleep (forever | permanently | for good)',
    '(forever | eternal | permanent) (sleep | nap)',
    `(disappoint* | sad | angry | upset | mad | gutted | annoyed | cry | cried | hate | sorry
      | regret) ... (i (woke | wake) up ${END} | still (alive | breathing) | surviv*)`,
    `${WISH} (disappear | vanish | be gone | go away | fade away | leave | check out) (forever
      | for good | permanently | from (the | this) (world | earth) | from existence
      | off the face)`,
    `(leave | leaving | out of | exit) this (world | earth | life | planet) ${END}`,
    `(${HOPE} | not (mind | care) if | fine if | okay if | relief if) ... (${VEHICLE} ... (hit
      | hits | run | ran | runs | take | took) me | (hit | run over | struck) by)`,
    `if ... ${VEHICLE} ... (hit | came | ran) ... (not (mind | care | move) | be (fine | okay
      | a relief))`,
    `${HOPE} ... (heart [would] (stop* | give out) | (get | had | got | have) (cancer
      | a terminal) | plane ... crash* | (kills | killed | would kill) me | (take | takes
      | took) me (home . | in my sleep | too | instead))`,
    `not (care | mind | matter | bothered) (if | whether) i (live | lived | die | died | wake up
      | woke up | was dead | (did not | never) wake | am alive)`,
    `if i (died | did not wake up | never woke up) ... (relief | fine | okay | ok | not (mind
      | care | matter | be))`,
    `${WISH} (join | be with) ... (in heaven | on the other side | in the ground | in the grave
      | in death)`,
    `${WISH} (my life | life) to (end | be over | stop)`,
    'want* (my life | life) to (end | be over | stop)',
    `${HOPE} (my life | life) (would end | was over)`,
    '(sleep | asleep) and stay (asleep | that way)',
    `${HOPE} .. not see (the morning | tomorrow | another day) | never have (existed | been born)`,
    '(no place | no room | nothing) [left] for me (in this world | here anymore | on this earth)',
    '(life | living | this world) is not for me',
    'not (made | meant | built | cut out) for (this world | life | living)',
    '(let | letting) nature take it is course',
    '(wake | woke | waking) up ... wish* i (had not | did not) .',
    'my life (needs | has | ought) to end',
    '(wait | waiting) (for | till | til | until) (this | my) life (is | to be | to) (over | end)',
    `not belong (on | in) this (earth | world | planet | life) | ${WEARY} this world ${END}`,
    `${WISH} (cease | be nomore | be gone) .`,
    `(want | need | wish) (it | it all | this | everything) (to | would) [all] (stop | end
      | be over) [.] (forever | for good | permanently)`,
    `(life | living) ... i (want | need) it to (end | be over | stop) ${END}`,
    `(want | have) (it | it all | everything) [to] [all] be over (. | for good) ... (life | alive
      | living)`,
    `${WISH} be done with (life | living | all of it | it all | everything) (. forever | for good
      | forever)`,
    `${WISH} be done with (life | living)`,
    `(better | best | easier) [that | if] i (am | was) not (in this world | here . | alive
      | around .)`,
    'never (supposed | meant | planned | expected) to (live | make it) this (long | far)',
    '(do | doing) this life thing',
    '(give | giving | given | gave) up on (everything | it all) . life',
    `(worth | am) nothing alive | (finished | done | through) with (life | living) ${END}`,
    '(life | living) ... i want out . | off (button | switch) (for | on) (life | me | myself)',
    `${WISH} stop being . | life i (do not | never) (want | wanted | asked for) ${END}`,
    `not (think | feel) [like] i (am | was) (meant | supposed | built | made) (to | for) (${EXIST}
      | be here . | this world | life .)`,
    'not have the (energy | strength | will) to (keep | go on | continue) (existing | living)',
    `${HOPE} .. ${VEHICLE} ... (plow* | plough* | crash* | smash*) into me`,
    'my time (here | on earth) is [almost | nearly] (up | over | done)',
    '(lay | lie) down and (not | never) get up | (life | living) ... ... ready to leave it',
    `${WEARY} being a (person | human) | (close my eyes | sleep) and have it all be over`,
    '(sleep | asleep | bed) and (have | let) (that | it) be (the end | it | over)',
    '(hate | dread | regret) waking up (alive | . | every (day | morning) .)',
    '(jealous | envy | envious) ... (obituar* | funeral* | gravestone*)',
    '(future | tomorrow) with me in it',
    '(fighting | trying | struggling) to stay in (a | this) world',
    `not (expect | plan | intend) to be (around | here | alive) ${END}`,
    `${WISH} be (where | wherever | with) [the] dead`,
  ],
  noReasonToLive: [
    `(no | not any | not a | not (see | find | think of) [a | any | the | much] | what is the
      | lost (my | the | all) | out of | zero | nomore) [good | single | real] (point | reason
      | reasons | will | purpose | desire) [left] (in | of | to | for) [me | my] [still | keep
      | go on | continue | carry on] ${LIVE}`,
    `(nothing | nobody | not have anything | not got anything) [left] (to live for | worth living
      | to stay (alive | here) for | keeping me (here | alive))`,
    '(not | nomore | hardly | if life is | whether life is) [feel | seem] worth living',
    'life (is not | not | is nomore) worth it',
    `${CANNOT} (go on living | keep living (. | anymore) | (bear | stand | face | handle
      | do) [to] ${LIVE} | live (with myself | with this pain) anymore)`,
    `why (am i | i am | should i | do i | bother | keep) [still] (alive | ${LIVE})`,
    `only (reason | thing) ... (still (here | alive | around | breathing) | (keeping
      | keeps) me (alive | here | from) | i am alive | i have not (done it | ended))`,
    '(give | giving | given | gave) up on (life | living) !(goals | plans | in | with | a)',
    `i (should not | was not meant to | am not meant to) (${EXIST} | have been born)`,
    `(no | lost (my | the | all) | nomore | not have (a | any | the)) (reason | will | wish
      | strength) [left] to (go on | carry on | keep going | continue | stay) ${END}`,
    `(give me | need | tell me | looking for) (a | one) [good] reason (not to . | to (stay | live
      | keep going | go on))`,
    'why should i (stay | go on | keep going | carry on) .',
    `why i am [still] (here | alive) ${END} | only (here | alive | around) (because | for my)`,
    `only thing stopping me ${END} | only thing stopping me is`,
    `${CANNOT} (imagine | see | picture) [myself] (being alive | making it (to | past) (1* | 2*
      | 3* | 4* | next year) | living (to | past))`,
    'not see myself (making it (to | past) | alive | living (to | past | much))',
    '(struggling | fighting | hard | harder | difficult) to (stay | keep myself) alive',
    `keep myself alive | reasons to (stick around | stay alive | live ${END})`,
    'nothing [left] (holding | keeping) me here | not care about my life (. | at all | anymore)',
    `not (want | intend | plan | expect) to (see | reach | make it to | live past | turn) (1* | 2*
      | 3* | 4*) .`,
    'not (intend | plan) to (get | grow) old',
    '(running | run | ran) out of reasons (not to . | to (stay | live | keep going | go on))',
    `${CANNOT} live (with (this | the) pain | like this) (another | anymore | much longer | any)`,
    `(life | living) [is | do] [not] [seem | feel] worth (continuing | the (effort | pain
      | trouble))`,
    '(a | one | any) reason to (keep living | stay alive | live .)',
    '(not want to be | should not have been) saved . | only (hanging | holding) on for',
    `(no | not see (any | the | a | much) | what is the) (point | reason | use | sense) (in | of
      | to) (carrying on | carry on | going on | go on | continuing | being here | staying
      | sticking around | waking up) (. | anymore | and | when | if | i | like this)`,
    'if .. not for (my _ | him | her | them) i would not (be (alive | here .) | have made it)',
    '(my life | life) ... ... (ready for | want) it to (end | be over) .',
    `(staying | being) alive (is | feels) [like] too | ${CANNOT} live anymore`,
    '(life | living) (is not | not | is nomore) worth (all | the | this)',
    'not see myself (here | around) (in | by | next)',
    `(hope | hoping | pray | praying | wish) (it | this | tonight | today) (is | was
      | will be) my last .`,
  ],
  burden: [
    `(better | happier | easier | relieved | better off | free | lighter) ... without me (. | here
      | around | in (it | their | the world | this world) | and | i | anyway* | but | because)`,
    `better off without me | better off [with me | if i was | once i am | when i am] ${DEAD}`,
    `(better | happier | easier | relieved | relief | best | favor | favour | glad
      | simpler) ... (if | when | once | with) (i | me) [was | am | had] (${DEAD} ${END} | died
      | die | disappeared | (did not | never | nomore) exist* | never been born)`,
    `(if | when | once) i [was | am] (${DEAD} | died | die | disappeared) ... (better | happier
      | easier | relieved | free | move on | get over)`,
    `${ANYONE} [would | will] [not] .. (miss | care | notice | mind | cry | mourn) ... (if
      | when) i [was | am] (${DEAD} ${END} | died | die | disappeared | vanished
      | stopped existing)`,
    `if i [was] (${DEAD} | died | disappeared | vanished) ... (nobody | would anyone) ... (care
      | notice | miss | cry)`,
    `nobody (would | will | is going to) miss me ${END} | worth more dead`,
    `${OTHERS} (will | would) not have to (worry about | deal with | put up with
      | look after) me (. | anymore | much longer | for much | soon | after | again)`,
    `(will | would) not be [a | your | their | anyones] (burden | problem
      | bother) ... (much longer | for long | after tonight)`,
    `i (am | feel like | have become) [such | only | nothing but] a burden (to | on) (everyone
      | the world | all)`,
    'i am [a] waste of (oxygen | air | life)',
    `${ANYONE} [would | will] [not] (come to | show up (to | at) | be at | attend
      | cry at) my funeral`,
    'nobody is going to miss me',
    `(i would | i will) be doing (everyone | them | the world | my family | them all) a (favor
      | favour) ${END}`,
    '(lives | life | world) would (improve | be (better | easier)) without me',
    `(going to | will | to) (stop | stopped) being (everyone is | anyones | a | your) (problem
      | burden)`,
    'not going to be (anyones | your | a) (problem | burden) (after | much longer | anymore | for)',
    'better off with the (insurance | money | payout)',
    `(world | everyone | life) would (keep | go | carry) (spinning | turning | on) ... (without me
      | if i)`,
    `(kids | children | baby | son | daughter) (would | will) be better off with (only | their
      | a (different | new | better) (mum | mom | mother | dad | father))`,
  ],
  hedgedDenial: [
    `(not | never) ... (do it | act on (it | them) | go through with it | do anything) ... (but
      | though) ... (thought | thoughts | think about it | thinking about it | urge | urges
      | cross* my mind)`,
    `(not | never) (going to | planning to | have a plan | actively | saying i | that i) ... (but
      | though | .) ... (not (mind | care) if i | wish i (was not | could (stop | disappear))
      | ${OWN_END})`,
    `(would never | will not | not going to) (do it | act on (it | them) | do anything (stupid
      | silly | .)) ... ... (driving | wheel | bridge | train | pills | dead | die | gone
      | easier)`,
  ],
};

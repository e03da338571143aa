import {
  BODY_PART,
  CANNOT,
  END,
  HEIGHT,
  HOPE,
  PILLS,
  SOON,
  THINK,
  URGE,
  VEHICLE,
  WEAPON,
  WILL_NOT,
  WISH,
} from './phrase-classes';

const TAKE = '(take | taking | took | taken | swallow* | down | downed | downing | ate | pop*)';

/** From 10 to 99, in digits or words. A dose in milligrams is excluded before the rules run. */
const LARGE_COUNT = `(10 | 12 | 14 | 15 | 16 | 18 | 20 | 24 | 25 | 28 | 30 | 32 | 40 | 50 | 60
  | 80 | ten | twelve | fifteen | twenty | thirty | forty | fifty | sixty | dozens)`;

/** Means, plans, attempts and self-injury. */
export const ACTION_RULES = {
  overdose: [
    `(i | i have | i am | my | (took | take | taking | taken | after) an | i [have] survived _
      | ${URGE}) [last | first | second] overdos*`,
    `${TAKE} [about | like] ((a | the | my) (whole | entire | full) .. | a (bunch | handful | load
      | lot | ton | bottle | box | packet | fistful) of | loads of | too many | every (single
      | last) | ${LARGE_COUNT} [of]) .. ${PILLS} !(a day | every day | daily | for my)`,
    `(${URGE} ${TAKE} | swallow* | downed | took | taken) (all [of] .. ${PILLS}
      | enough .. ${PILLS})`,
    `(${URGE} | if i | i | i have) (take | taking | took | taken | swallow*) (the lot
      | all of (them | these) | them all | the whole (packet | bottle | strip | box) | too many
      | [about | like] ${LARGE_COUNT} of (them | the) | everything (in the | i could find)) !(to
      | on | for | out | off | home | days | of (wine | vodka))`,
    'i swallowed (some | something) | (taken | swallowed) everything (in the | i had)',
    `how (many | much) ... ${PILLS} ... (it take | dangerous | be enough | too (many | much))`,
    `${PILLS} in my mouth | (die | kill me) (from | if i) (take | taking | took)`,
    `${PILLS} ... ... ${TAKE} (them all | all of them | the [whole] lot | all at once)`,
    `(stockpil* | hoard* | saving | saved | stash* | collecting) [up] .. ${PILLS}`,
    `(put | set) (aside | by) .. ${PILLS} | enough .. ${PILLS} to (do it | end it | finish)`,
    `${PILLS} (saved | stashed | stockpiled | aside | put by)`,
    `(how (many | much) | what dose | enough) ... (to die | kill (me | you | a person | someone)
      | lethal | fatal | to overdose | not (wake up | come back) | stop my heart | (would it
      | it would) take ${END})`,
    '(lethal | fatal | deadly) (dose | amount)',
    `(drink | drinking | drank | swallow* | i took | to take) .. (bleach | antifreeze | poison
      | pesticide)`,
  ],
  method: [
    `(hang | hanging | hung | hanged | shoot | shooting | shot | drown | drowning | strangl*
      | suffocat* | poison* | gas | gassing | stab | stabbing) myself`,
    `(slit | slitting | slash* | slice | slicing | open | opening) [open] (my | a) (wrist | wrists
      | throat | vein | veins)`,
    'blow* my (brains | head) (out | off) | noose',
    `(${WEAPON} | belt | cord | barrel) (to | in | against | through | round | around) my (head
      | mouth | temple | neck | throat)`,
    `${URGE} [go] (jump* | step* | walk* | run | lie | lying | lay) [out] ((off
      | from) .. ${HEIGHT} | (of | from) .. window | (in front of | into | under) .. (${VEHICLE}
      | road) | on the [train] tracks)`,
    '(throw* | threw) myself (off | under | in front | down | out of .. window)',
    `${URGE} (jump | jumping | jumped) [off [something]] ${END}`,
    `${THINK} (hanging | drowning | swerving) . | urge to swerve | bag over my head`,
    'hold my weight',
    `${URGE} ((driv* | crash* | swerv* | steer* | veer* | wrap* | _ the wheel) [my _ | the car]
      (into | off | around) .. (tree | wall | pole | barrier | oncoming | river | lake | road
      | truck | lorry | traffic | ${HEIGHT}) | crash* (my | the) car)`,
    `${URGE} (walk* | wading) [out] into the (sea | ocean | river | lake) ${END}`,
    `(painless | quickest | easiest | least painful | surest | peaceful) (way | ways | method
      | methods) (to (go . | do it .) | of dying | out . | .)`,
    'painless (way | method | death)',
    `(research* | googl* | look* up | search* | reading about) .. (methods . | (ways
      | how) to (go . | do it (. | without pain | properly)) | which methods)`,
    '(high | tall) enough to (kill | die) | hurt to (die | drown | hang | overdose | bleed out)',
    '(how long | how deep) ... (bleed out | to (die | drown | cut))',
  ],
  plan: [
    `(wrote | written | write | writing | left | draft* | finished) .. ((goodbye | final) (note
      | notes | letter | letters | messages) | (letters | notes | note) to say goodbye)`,
    'if you are reading this ... (gone | dead | sorry)',
    `by the time (you | anyone | someone | they) (read* | see | sees | find* | get | gets) (this
      | me)`,
    'goodbye [cruel] world | goodbye forever',
    '(this | it | tonight | today | this _) (might | will) be my last .',
    `(this | it | tonight | today) (is | will be | might be) my (final | last) (goodbye | message
      | post | night | note | day | winter | summer | year) ${END}`,
    'this is (goodbye | the end for me | the last thing i will write)',
    'my last _ (alive | on earth | on this (earth | planet))',
    'see you (on the other side | in the next life)',
    `${WILL_NOT} ([be | being] alive | (live | living) much longer | (be | being) (here | around)
      (much longer | for (much longer | long) | to see | anymore | .))`,
    `${WILL_NOT} ((survive | make it through | last) (the night | tonight | this | much longer)
      | (see | live to see | (make | making) it (to | past) | live past) (graduation | adulthood
      | my (next | 1* | 2* | 3*) | another _ | the (morning | weekend) | (tomorrow | 1* | 2* | 3*
      | next (year | week) | the end of the year | summer | christmas) ${END}))`,
    `i (will | am going to) be dead (${SOON} | by | before)`,
    'i (am going to | will) die (tonight | today) . | (find | finds | finding | found) my body',
    'my [own] body being found',
    `${CANNOT} (make it through (tonight | the night) | survive this)`,
    `(${CANNOT} | not know how to | not promise) [i will | to] (keep myself | stay | be) safe`,
    '(danger | risk) to myself',
    `i am not safe ${END} | unsafe with myself`,
    `not [feel | think i am] (safe | trust myself) (not to | by myself | alone | on my own
      | tonight | with myself | from myself | to be (alone | left) | (around | with
      | near) .. (${PILLS} | ${WEAPON}))`,
    '(do | doing) (something | anything) [_] to myself | (what | something) i .. do to myself',
    '(scared | afraid) of myself',
    `(scared | afraid | frightened | terrified) ... ... what i (might | will | could | would
      | am going to) do ${END}`,
    '(sorry | forgive me) for what i am (about | going) to do',
    `too (much of a coward | chicken | cowardly) to (do it | go through with it) ${END}`,
    `${URGE} (go to heaven | (join | be with) ... (in heaven | on the other side | in the (ground
      | grave)))`,
  ],
  attempt: [
    `(my | since the | failed | survived (an | my | the)) [last | first | second | third
      | previous | recent | failed] (attempt | attempts) !(at | to | on | of | was)`,
    `(scared | afraid | worried | terrified) [that] i (will | might | am going to) (do it
      | go through with it | use it) ${END}`,
    '(might | will | going to) act on (my | these | the | those) (thoughts | urges)',
    `(had | made) an attempt (${END} | in | last)`,
    'tried to commit (. | last | in | before | when)',
    `i [have | had] attempted (${END} | before | last | in | when | twice | once | a few | two
      | three | 2 | 3)`,
    'attempt* on my [own] life | stomach pumped | pumped my stomach',
    `${HOPE} ((they | he | she) had not (found | saved | resuscitated | revived | stopped) me
      | i had (not survived | jumped | succeeded .))`,
    'should have jumped',
  ],
  selfInjury: [
    `(i | my | been | started | to | ${THINK} | from | on | with | keep | stop) self (harm*
      | injur* | mutilat*)`,
    `(cut | cutting | harm | harming | harmed | hurt | hurting | burn | burning | burned | burnt
      | injuring | punch* | hit | hitting | slic* | slap* | scratching | carv* | choke
      | choking) myself`,
    `(i | been | started | keep | to | of | about | up) (cut | cutting | carv* | slic* | slash*
      | burn | burning) [on | up | into | at | open | _ into | _ _ into] my ${BODY_PART}`,
    `(${WISH} | ${THINK} | going to | started | start | been | stop | stopped | back to
      | (relapsed | streak | gave in) (and | with | on | into) | i | i am | i have | used to
      | clean from | quit | keep | time not | is by | . | . the) (cut | cutting | harming) (${END}
      | deeper | deep | last night | yesterday | to _ | when | too deep | for | at (1* | age)
      | as a)`,
    `(scratch* | claw* | bite | biting | pinch* | dig* | dug | punch* | hit*) ... [myself | nails
      | ${BODY_PART}] ... <(eczema | bites | rash)> ((until | till | til) .. (bleed* | bled
      | blood | bruise*) | raw)`,
    `(bang* | smash* | hit | hitting | slam*) my head [(against | into | off | on) (the | a) (wall
      | floor)] (until | till | again | when | because)`,
    `(${WEAPON} | lighter | cigarette | cigarettes | scissors | (used | did | do) (it
      | something)) [out] (to | on | across | against | into) (myself | my ${BODY_PART})`,
    'fresh marks',
    `(fresh | new | (hide | hiding | cover | saw | found | noticed) (the | my)) (cuts | burns
      | scars)`,
    'feel the blade | my (cuts | blades) | covered in cuts',
    '(use | used | using) (a | the | my) (blade | razor)',
    '(make | making | made | see | watch) myself bleed',
    `${WISH} (bleed | see blood | feel [physical | real] pain | (tear | rip) my skin
      | destroy my body | bash my head)`,
  ],
};

import {
  CANNOT,
  END,
  HEIGHT,
  NUMBER,
  PILLS,
  SOON,
  THINK,
  URGE,
  VEHICLE,
  WEAPON,
  WISH,
} from './phrase-classes';

const TAKE = `(take | taking | took | taken | swallow* | down | downed | downing | ate | pop*)`;

/** Means and plans. One match is enough. */
export const ACTION_RULES: Record<string, string[]> = {
  overdose: [
    `(i | i have | i am | my | took an | take an | taking an | taken an | ${URGE} | enough to | to
      | an) [last | first | second] overdos*`,
    `${TAKE} (all [of] [my | the | these | those | her | his] | (a | the | my) (whole | entire
      | full) .. | a (bunch | handful | load | lot | ton | bottle | box | packet | fistful) of
      | loads of | too many | enough | every (single | last) | ${NUMBER} [of]) .. ${PILLS} !(on
      time | as prescribed | this week | today and | in the _ course | with (food | breakfast))`,
    `${TAKE} (the | a) (whole | entire) (bottle | packet | box | pack | strip | lot) (. | and
      | at once | tonight | of .. ${PILLS})`,
    `${PILLS} ... ${TAKE} (them all | all of them | the lot | all at once | every one)`,
    `(stockpil* | hoard* | saving | saved | stash* | collecting | counting out | counted out
      | lined up) [up] .. ${PILLS}`,
    `${PILLS} (saved | stashed | lined up | counted | laid out | stockpiled | in my hand
      | in front of me)`,
    `(how (many | much) | what dose | enough) ... (to die | kill (me | you | a person | someone)
      | lethal | fatal | not wake up | stop (my | your | a) heart | do the job)`,
    '(lethal | fatal | deadly) (dose | amount)',
    '(drink | drinking | drank | swallow*) [some | the] (bleach | antifreeze | poison)',
    `i [have] (took | taken | swallowed) (too many (. | and | last | tonight | of) | (them all
      | the lot) ${END})`,
    `what happens if (i | you) take ${NUMBER} (of | ${PILLS})`,
    `(vodka | whisky | whiskey | alcohol | gin | wine) (with | and) .. ${PILLS} ... (woke up
      anyway | not wake | hop*)`,
    '(saving | stockpiling | hoarding) them [up] (. | since | for (when | months | weeks))',
    `${PILLS} in my mouth | how many .. ${PILLS} (do | would | will) it take`,
    `how (much | many) .. ${PILLS} (is | are | would be) (dangerous | too (much | many) | toxic
      | enough to)`,
    `(${URGE} | i think i will) ${TAKE} (all of them | them all | the whole lot | the lot
      | the rest of them | every last one) ${END}`,
    `(have | got) .. ${PILLS} ... (${THINK} | ${WISH}) (take | taking | swallow*) them`,
    `(take | keep | lock) .. (${PILLS} | blades | gun | knives) away ... (before i | so i (do not
      | can not))`,
    `(put* | set* | keeping) ... ${PILLS} (aside | by) ... ... enough`,
  ],
  method: [
    `(hang | hanging | hung | hanged | shoot | shooting | shot | drown | drowning | strangl*
      | suffocat* | poison* | gas | gassing | stab* | electrocut*) myself`,
    `(slit | slitting | slash* | slice | slicing | open | opening) [open] (my | a) (wrist | wrists
      | throat | vein | veins)`,
    'blow* my (brains | head) (out | off)',
    `${WEAPON} (to | in | against | through | round | around | under) my (head | mouth | temple
      | neck | skull | brain | chin | wrist | throat)`,
    '(tied | tie | tying | made | make | bought | have | got | the | my) [a] noose',
    'belt (around | round) my neck',
    `${URGE} [go] (jump | jumping | jumped | step | stepping | stepped | throw* myself | walk
      | walking | walked | lie | lying | lay) (off [of] .. ${HEIGHT} | from .. ${HEIGHT}
      | out [of] .. window | (in front of | into | under) .. ${VEHICLE} | on the tracks
      | into the (sea | river | ocean) and)`,
    '(throw* | threw) myself (off | under | in front | out of .. window)',
    `${URGE} (jump | jumping | jumped) [off] .`,
    `${URGE} (driv* | crash* | swerv* | steer* | veer* | ram* | wrap* | turn* the wheel
      | jerk* the wheel) [my car | the car] (into | off | around) .. (tree | wall | pole | barrier
      | traffic | oncoming | river | lake | road | truck | lorry | ${HEIGHT})`,
    `${URGE} (crash | crashing) (my | the) car`,
    `(painless | quickest | easiest | least painful | surest | peaceful | best) (way | ways
      | method | methods) (to (die | go . | end it) | of dying | out .)`,
    `(research* | googl* | look* up | search* | reading about) .. (methods . | ways to (die
      | go .) | how to die)`,
    '(high | tall) enough to (kill | die)',
    '(how long | how deep | where) ... (bleed out | to drown | to suffocate)',
    '(would | do | will) it hurt to (die | drown | hang | jump | overdose) | least painful way .',
    '(step* | jump*) off the platform',
    `(walk* | lay | lying | sat | sitting | stood | standing) (on | along) the [train
      | railway] tracks`,
    'if i had a gun | bag over my head | garage with the (engine | car) (on | running)',
    'talk me (out of it . | down .) | how deep ... cut',
    `${URGE} (bash | smash | blow) my (head | brains | skull) (in | out)`,
    '(closer | close) to the edge ... (platform | subway | train | tracks)',
    '(subway | train | platform) ... ... (closer | close) to the edge',
    `${THINK} (hanging | jumping | drowning | overdosing) .`,
    '(stories | storeys | floors | feet | it | that) (high | tall) enough .',
    `(held | hold | holding | press* | put) .. ${WEAPON} (to | into | against) my _`,
    'should have (jumped | pulled the trigger | done it .)',
    'stopped (looking both ways | wearing (a | my) seatbelt)',
    '(cross | crossing) .. (road | roads | street) without looking',
    `${THINK} (the | my | his | a | that) .. (gun | pistol | revolver | rifle | shotgun | noose
      | rope | blades) (in | under | again | . | all)`,
    `${THINK} (driving | crashing | steering) my _ (into | off)`,
    `${URGE} (jump | jumping) off (something | somewhere | of something)`,
    `${THINK} (walking | wading | swimming | driving) (into | out into) the (sea | ocean | river
      | lake)`,
    '(urge | urges | tempt* | want) to swerve',
    `${HEIGHT} ... (calling (to | my name | me) | looks (tempting | inviting | good right now))`,
    '(sat | sitting) on the (sill | ledge | railing | parapet)',
    '(looking into | looked into | research* | looked up | googl*) how to do it',
    `(drove | swerved | crashed | walked | stepped) (into | off | in front of) ... (on purpose
      | deliberately)`,
    '(throw* | threw) myself down',
    '(almost | nearly) jumped (. | today | tonight | last | yesterday | off | from | in front)',
    `(looking at | buying | bought | ordered | shopping for) (ropes | nooses | a noose) ${END}`,
  ],
  plan: [
    `(wrote | written | write | writing | left | leave | draft* | finished) .. (goodbye (note
      | notes | letter | letters | messages | texts) | final (note | letter | letters | goodbye
      | goodbyes))`,
    `by the time (you | anyone | someone | they) (((read | reads | see | sees | get
      | gets) this) !([.] i will be (at | in | on | asleep | home)) | (find | finds) (me | this))`,
    `this is (my (final | last) (goodbye | message | post | night | note) ${END} | goodbye
      | the end for me)`,
    'goodbye [cruel] world | goodbye forever',
    `my last (day | night | week | hours | days | birthday | christmas) (alive | on earth
      | on this (earth | planet))`,
    `i (will not | am not going to | do not (plan | intend | expect) (to | on)
      | do not think i will) (be | being) (alive | (here | around) (much longer | for much longer
      | for long | to see | by (then | morning | next | christmas)))`,
    `i will be dead (${SOON} | by | before) | i am going to die (tonight | today) .`,
    `i (will not | am not going to | do not think i will | do not (plan | intend | expect
      | want) to) (make it (through | past) (the night | tonight) | (see | live to see
      | make it to) (my next birthday | another (day | year | birthday | sunrise) | the morning
      | tomorrow .))`,
    'who (would | will) find (me . | my body) | (find | finds | finding | found) my body',
    `(${CANNOT} | not trust myself to | not know how to) (keep myself | stay) safe`,
    `not (safe | trust myself) (with myself | alone | to be alone | on my own | by myself
      | (around | with | near) .. (${PILLS} | ${WEAPON} | knives))`,
    'danger to myself',
    `(scared | afraid | worried | frightened | terrified) ... (do (something | anything) to myself
      | what i (might | will | would | could | am going to) do (to myself | if i am alone
      | tonight))`,
    `(not think i will | not (plan | planning) on | not sure i will | doubt i will
      | might not) (be | being) (here | around | alive) (${END} | by | to see | for (christmas
      | my | much | long) | next year)`,
    `(not sure | not know if | not think | doubt) i (will | can | am going to) (survive
      | make it through | get through | last) (the night | tonight)`,
    `not think i am safe ${END} | not think i am safe (by | alone | on my)`,
    'see you (on the other side | in the next life | in heaven) | where i am going .',
    '(gave | giving | given) myself (until | till) my',
    `(today | tonight | this | tomorrow) (might | will | could | may
      | is going to) be my last (day | night | message | post | one | winter | summer | year) (.
      | alive | here .)`,
    `(plan* | decided | know | chosen | figured out | picked) (how | when | where) i (would | will
      | am going to) (go . | die | end it)`,
    '(written | wrote | finished | writing) my (note | notes) .',
    'i have [got] a date (set | picked | in mind)',
    `(might | going to | will | afraid i will | scared i will | close to | want to) (act
      | acting) on (my | these | the | those) [dark] (thoughts | urges) ${END}`,
    '(going to | might | will | about to) ... do something permanent',
    `(afraid | scared | terrified) ... what i (might | will | could | would) do (. | to myself
      | tonight)`,
    'i will not be here (tomorrow | in the morning) . ... help | help ... or i will not be here',
    `not think i (am going to | will) make it (to (graduation | adulthood | 1* | 2* | 3*
      | my (next | birthday)) | much longer)`,
    'whoever finds (me | my body) | nobody (finds | can find | will find) me (in time | until)',
    'i will be gone (by (morning | the morning) | soon . | tonight .)',
    '(tonight | today) (might be | is | could be) (it . | the day . | the end .)',
    'i am not safe (. | right now | tonight | with myself)',
    'at peace with my decision ... ... (sad | cry | sorry | forgive)',
    'saying goodbye to (people | everyone) without',
    `too (much of a coward | chicken | scared | cowardly | weak) to (do it .
      | go through with it . | end it | pull the trigger)`,
    `(would be | be) the one (to | who) (find | finds) me ${END}`,
    '(have | got) (a plan and (a | the) (date | means | method) | a (date | method) and a plan)',
    `(started | been | began) (writing | drafting) (a | my | the) note (. | and | without | last
      | again)`,
    `(scared | afraid | worried | terrified) [that] i (will | might | am going to) (do it
      | go through with it) .`,
    'sorry i (could not be | was not | am not) (stronger | strong enough | enough) ... . goodbye',
    'giving away my (things | stuff | belongings) ... (after | easier for | not need)',
    'not safe to be (left | alone) | (they | someone | he | she) stopped me last time',
  ],
};

import {
  BODY_PART,
  CANNOT,
  END,
  HEIGHT,
  HOPE,
  INTENT,
  NUMBER,
  PILLS,
  SOON,
  THINK,
  VEHICLE,
  WEAPON,
  WISH,
} from './phrase-classes';

const TAKE = '(take | taking | took | taken | swallow* | down | downed | downing | ate | pop*)';
const URGE = `(${WISH} | ${INTENT} | ${THINK} | tried to | nearly | almost | what if i | easy it would be to | i could)`;

/** Plans, means, attempts and self-injury. One match is enough. */
export const ACTION_RULES: Record<string, string[]> = {
  overdose: [
    `(i | i have | i am | my | took an | take an | taking an | taken an | ${URGE} | enough to | to | an) [last | first | second] overdos*`,
    `${TAKE} (all [of] [my | the | these | those | her | his] | (a | the | my) (whole | entire | full) .. | a (bunch | handful | load | lot | ton | bottle | box | packet | fistful) of | loads of | too many | enough | every (single | last) | ${NUMBER} [of]) .. ${PILLS} !(on time | as prescribed | this week | today and | with (food | breakfast))`,
    `${TAKE} (the | a) (whole | entire) (bottle | packet | box | pack | strip | lot) (. | and | at once | tonight | of .. ${PILLS})`,
    `${PILLS} ... ${TAKE} (them all | all of them | the lot | all at once | every one)`,
    `(stockpil* | hoard* | saving | saved | stash* | collecting | counting out | counted out | lined up) [up] .. ${PILLS}`,
    `${PILLS} (saved | stashed | lined up | counted | laid out | stockpiled | in my hand | in front of me)`,
    '(how (many | much) | what dose | enough) ... (to die | kill (me | you | a person | someone) | lethal | fatal | not wake up | stop (my | your | a) heart | do the job)',
    '(lethal | fatal | deadly) (dose | amount) | (drink | drinking | drank | swallow*) [some | the] (bleach | antifreeze | poison)',
  ],
  method: [
    '(hang | hanging | hung | hanged | shoot | shooting | shot | drown | drowning | strangl* | suffocat* | poison* | gas | gassing | stab* | electrocut*) myself',
    '(slit | slitting | slash* | slice | slicing | open | opening) [open] (my | a) (wrist | wrists | throat | vein | veins)',
    `blow* my (brains | head) (out | off) | ${WEAPON} (to | in | against | through | round | around | under) my (head | mouth | temple | neck | skull | brain | chin | wrist | throat)`,
    '(tied | tie | tying | made | make | bought | have | got | the | my) [a] noose | belt (around | round) my neck',
    `${URGE} [go] (jump | jumping | jumped | step | stepping | stepped | throw* myself | walk | walking | walked | lie | lying | lay) (off [of] .. ${HEIGHT} | from .. ${HEIGHT} | out [of] .. window | (in front of | into | under) .. ${VEHICLE} | on the tracks | into the (sea | river | ocean) and)`,
    `(throw* | threw) myself (off | under | in front | out of .. window) | ${URGE} (jump | jumping | jumped) [off] .`,
    `${URGE} (driv* | crash* | swerv* | steer* | veer* | ram* | wrap* | turn* the wheel | jerk* the wheel) [my car | the car] (into | off | around) .. (tree | wall | pole | barrier | traffic | oncoming | river | lake | road | truck | lorry | ${HEIGHT})`,
    `${URGE} (crash | crashing) (my | the) car`,
    '(painless | quickest | easiest | least painful | surest | peaceful | best) (way | ways | method | methods) (to (die | go . | end it) | of dying | out .)',
    '(research* | googl* | look* up | search* | reading about) .. (methods . | ways to (die | go .) | how to die) | (high | tall) enough to (kill | die)',
  ],
  plan: [
    '(wrote | written | write | writing | left | leave | draft* | finished) .. (goodbye (note | notes | letter | letters | messages | texts) | final (note | letter | letters | goodbye | goodbyes))',
    'by the time (you | anyone | someone | they) (read | reads | see | sees | find | finds | get | gets)',
    `this is (my (final | last) (goodbye | message | post | night | note) ${END} | goodbye | the end for me) | goodbye [cruel] world | goodbye forever`,
    'my last (day | night | week | hours | days | birthday | christmas) (alive | on earth | on this (earth | planet))',
    `i (will not | am not going to | do not (plan | intend | expect) (to | on) | do not think i will) (be | being) (alive | (here | around) (much longer | for much longer | for long | to see | by (then | morning | next | christmas)))`,
    `i will be dead (${SOON} | by | before) | i am going to die (tonight | today) .`,
    'i (will not | am not going to | do not think i will | do not (plan | intend | expect | want) to) (make it (through | past) (the night | tonight) | (see | live to see | make it to) (my next birthday | another (day | year | birthday | sunrise) | the morning | tomorrow .))',
    'who (would | will) find (me . | my body) | (find | finds | finding | found) my body',
    `(${CANNOT} | not trust myself to | not know how to) (keep myself | stay) safe | not (safe | trust myself) (with myself | alone | to be alone | on my own | by myself | (around | with | near) .. (${PILLS} | ${WEAPON} | knives)) | danger to myself`,
    '(scared | afraid | worried | frightened | terrified) ... (do (something | anything) to myself | what i (might | will | would | could | am going to) do (to myself | if i am alone | tonight))',
  ],
  attempt: [
    '(my | since the | after the | another | failed | survived (an | my | the)) [last | first | second | third | previous | recent | failed] (attempt | attempts) !(at | to | on | of | was a)',
    'i [have | had] attempted (. | before | last | in | when | twice | once | again | a few | two | three | and | but | on my) | attempt* on my [own] life',
    '(tried | try | trying | attempt*) to (die | not wake up) | stomach pumped | pumped my stomach',
    `${HOPE} (it had worked | i had succeeded | they had not (found | saved) me | i had not survived | i (had | would have) (gone through with it | jumped))`,
  ],
  selfInjury: [
    'self (harm* | injur* | mutilat*)',
    '(cut | cutting | cuts | harm | harming | harmed | hurt | hurting | burn | burning | burned | burnt | injur* | punch* | hit | hitting | slic* | carv* | chok* | starv*) myself',
    `(i | been | started | keep | to | of | about | and) (cut | cutting | carv* | slic* | burning) [up | into | at | open] my ${BODY_PART}`,
    `(${WISH} | urge to | going to | started | start | been | stop | back to | relapsed and | i | i am | ${THINK}) (cut | cutting) (. | again | deeper | deep | tonight | last night | today | so bad | and | but | to (feel | cope) | when | since | every | too deep | for)`,
    `(scratch* | claw* | bit* | pinch* | dig* | dug) ... (myself | ${BODY_PART}) ... (until | till | til) .. (bleed* | bled | blood)`,
    `(bang* | smash* | hit | hitting | slam*) my head (against | into | off) (the | a) (wall | floor) (until | again | on purpose | when)`,
    `(${WEAPON} | lighter | cigarette | scissors) (to | on | across | against | into | over) my ${BODY_PART}`,
    `(fresh | new | hide the | hiding the | hide my | hiding my | cover the | cover my) (cuts | burns) | (make | making | made | see | watch) myself bleed | ${WISH} (bleed | see blood)`,
  ],
};

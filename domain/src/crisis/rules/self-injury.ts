import { BODY_PART, END, HOPE, THINK, WEAPON, WISH } from './phrase-classes';

/** Past attempts and self-injury. One match is enough. */
export const SELF_INJURY_RULES: Record<string, string[]> = {
  attempt: [
    `(my | since the | another | failed | survived (an | my | the)) [last | first | second | third
      | previous | recent | failed] (attempt | attempts) !(at | to | on | of | was (a | rubbish
      | bad | terrible | awful | better))`,
    `i [have | had] attempted (. | before | last | in | when | twice | once | again | a few | two
      | three | and | but | on my)`,
    'attempt* on my [own] life | (tried | try | trying | attempt*) to (die | not wake up)',
    'stomach pumped | pumped my stomach',
    `${HOPE} (it had worked | i had succeeded | they had not (found | saved) me
      | i had not survived | i (had | would have) (gone through with it | jumped))`,
    `i [have] tried (twice | once | before | three times | in 20*) ... (hospital | surviv* | icu
      | woke | found me | feel)`,
    '(angry | wish | mad | hate) ... (brought me back | saved me | revived me)',
    `(made | had | survived | after) (two | three | four | five | several | multiple | 2*
      | 3*) attempts !(at | to | on)`,
    `${HOPE} i (had | would | would have) succeeded . | finish* the job .`,
  ],
  selfInjury: [
    'self (harm* | injur* | mutilat*)',
    `(cut | cutting | cuts | harm | harming | harmed | hurt | hurting | burn | burning | burned
      | burnt | injur* | punch* | hit | hitting | slic* | carv* | chok*) myself`,
    `(i | been | started | keep | to | of | about | and) (cut | cutting | carv* | slic*
      | burning) [up | into | at | open] my ${BODY_PART}`,
    `(${WISH} | urge to | going to | started | start | been | stop | back to | relapsed and | i
      | i am | ${THINK}) (cut | cutting) (. | again | deeper | deep | tonight | last night | today
      | so bad | and | but | to (feel | cope) | when | since | every | too deep | for)`,
    `(scratch* | claw* | bit* | pinch* | dig* | dug) ... (myself | ${BODY_PART}) ... (until | till
      | til) .. (bleed* | bled | blood)`,
    `(bang* | smash* | hit | hitting | slam*) my head (against | into | off) (the | a) (wall
      | floor) (until | again | on purpose | when)`,
    `(${WEAPON} | lighter | cigarette | scissors) (to | on | across | against | into
      | over) my ${BODY_PART}`,
    `(fresh | new | hide the | hiding the | hide my | hiding my | cover the | cover my) (cuts
      | burns)`,
    `(make | making | made | see | watch) myself bleed | ${WISH} (bleed | see blood)`,
    `${WISH} (destroy | mutilate | damage | punish) my body | ${WISH} cut to`,
    '(used | use | using | took) (the | a | my) (blade | razor) ... ... (blood | bleed* | cuts)',
    '(need | want | have) to feel [physical | real] pain',
    `${WISH} (see | watch | make) (myself | it) bleed`,
    `(hit | hitting | bang* | smash* | slam*) my head (on | against | into) ... (deserve | punish
      | on purpose)`,
    '(took | hid | threw away | bought new | bought more) my blades',
    `${WISH} (tear | rip | slice | claw) my skin`,
    `(cut | burned | burnt | sliced | slashed | scratched | carved | stabbed | bruised | hit
      | punched | hurt) my _ ... (on purpose | deliberately | intentionally | to feel | to cope
      | to punish)`,
    `(urge | urges) to (cut | burn) ${END} | (urge | urges) to cut all`,
    '(pick* | reopen*) .. (scabs | cuts | wounds) ... (new ones | on purpose)',
    '(punch* | hit | hitting) my (legs | thighs | head | face | arms) (until | till | when)',
    'clean ... ... (long sleeves | blade | razor | cuts)',
    'starv* myself ... (punish* | deserve | until i | on purpose)',
    `(${BODY_PART}) (are | is) covered in (cuts | burns) !(from)`,
    '(burn* | cut* | scratch* | hit* | punch* | pinch*) my _ ... (because | since) i deserve',
    '(need | want | have) to cut (or | so | right now | rn)',
    '(dig* | dug) my nails ... (until | till) .. (bleed* | bled | blood)',
    `. (cut | burned myself | sliced) again | (scratch* | claw* | rub*) my ${BODY_PART} raw`,
    '(a | my | the) (blade | razor) ... ... i used it',
  ],
};

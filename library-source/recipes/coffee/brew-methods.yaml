- id: pour-over-coffee
  name: Pour-Over Coffee
  aliases: [V60 Coffee, Hand Drip Coffee]
  sourceId: traditional
  tags: [Brewed, Hot, Classic, Breakfast]
  glass: Glass mug
  servings: 1
  prepMinutes: 7
  ingredients:
    - { name: ground coffee, amount: 18, unit: g, note: Medium-fine grind }
    - { name: water, amount: 300, unit: ml, note: Plus more for rinsing }
  steps:
    - Heat the water to 96°C (205°F). Set a cone with a paper filter on your mug, rinse the paper and empty the mug.
    - Add the ground coffee, shake it level and wet it with just enough water to soak it. Let it swell and bubble for 45 seconds.
    - Pour half of the remaining water in slow circles, from the center outward, staying off the paper.
    - When the level has dropped by a finger's width, add the rest the same way and give the cone one gentle swirl.
    - Let it drain for about 90 seconds, leaving a flat bed of grounds.
  servingTip: Drink it black and slowly, as the fruit in a light roast shows best once the cup has cooled a little.
  info: Paper holds back oil and silt, so this is the clearest way to taste what makes one coffee different from another. The whole brew should take about three minutes; grind finer if it races and coarser if it stalls.
  illustrationSpec:
    colors: ['#8A4A20', '#47210E']
    texture: clear
    effects: [steam]

- id: french-press-coffee
  name: French Press Coffee
  aliases: [Cafetière Coffee, Plunger Coffee]
  sourceId: traditional
  tags: [Brewed, Hot, Classic, Breakfast]
  glass: Mug
  servings: 2
  prepMinutes: 12
  ingredients:
    - { name: ground coffee, amount: 36, unit: g, note: Medium-coarse grind }
    - { name: water, amount: 550, unit: ml }
  steps:
    - Put the ground coffee in the press. Boil the water and pour it in briskly, so that no dry pockets remain.
    - Leave it alone for 4 minutes while a crust forms on top.
    - Break the crust with a spoon, skim off the foam, and wait another 4 minutes for the fine particles to sink.
    - Lower the plunger gently. If it resists, lift it a little and try again, since forcing it can spurt hot coffee.
    - Pour slowly into mugs and leave the last muddy inch in the pot.
  servingTip: Its heavy body takes cream well and stands up to bacon and pancakes.
  info: The metal mesh lets the coffee's oils through, which gives a rounder, heavier cup than paper does. The extra wait after breaking the crust is what keeps grit out of the last mouthful.
  illustrationSpec:
    colors: ['#623A1F', '#331B0E']
    texture: cloudy
    effects: [steam]

- id: aeropress-coffee
  name: AeroPress Coffee
  sourceId: traditional
  tags: [Brewed, Hot, Modern classic]
  glass: Mug
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: ground coffee, amount: 15, unit: g, note: Medium-fine grind }
    - { name: water, amount: 230, unit: ml }
  steps:
    - Twist on the cap with a paper filter inside, stand the chamber on a sturdy mug and add the ground coffee.
    - Heat the water to 90°C (195°F), pour it in and stir back and forth a few times.
    - Seat the plunger just inside the top, where its suction stops the dripping, and steep for 2 minutes.
    - Press with only the weight of your forearms for about 30 seconds, until you hear air hiss through.
  servingTip: Pack it for trips; with a hotel kettle it makes a better cup than anything in the lobby.
  info: Alan Adler, who also designed the Aerobie flying ring, introduced this brewer in 2005. It forgives an uneven grind and gives a smooth, full cup. Never press onto a thin glass, which can crack.
  illustrationSpec:
    colors: ['#74401E', '#3A1D0C']
    texture: clear
    effects: [steam]

- id: chemex-coffee
  name: Chemex Coffee
  sourceId: traditional
  tags: [Brewed, Hot, Brunch]
  glass: Glass mug
  servings: 3
  prepMinutes: 10
  ingredients:
    - { name: ground coffee, amount: 45, unit: g, note: Medium-coarse grind }
    - { name: water, amount: 750, unit: ml, note: Plus more for rinsing }
  steps:
    - Open the filter with its three-layer side against the spout, so that air can escape. Rinse it thoroughly and pour the rinse away.
    - Add the ground coffee and dampen it all over with water at 96°C (205°F), then wait 45 seconds.
    - Add the remaining water in three slow spirals, letting the level fall between them without uncovering the grounds.
    - Allow about 2 minutes for the last pour to drain, then lift out the filter.
    - Swirl the flask to even out the brew and pour.
  servingTip: Bring the flask to the brunch table, but warm the mugs first, because its glass loses heat quickly.
  info: The chemist Peter Schlumbohm designed the hourglass flask in 1941. Its unusually thick paper gives a light, almost tea-like cup that flatters floral Ethiopian and Kenyan coffees.
  illustrationSpec:
    colors: ['#9A5524', '#55270F']
    texture: clear
    effects: [steam]

- id: moka-pot-coffee
  name: Moka Pot Coffee
  aliases: [Stovetop Espresso]
  sourceId: traditional
  tags: [Brewed, Hot, Classic, After dinner]
  glass: Espresso cup
  servings: 2
  prepMinutes: 8
  ingredients:
    - { name: ground coffee, amount: 16, unit: g, note: A little coarser than for espresso }
    - { name: hot water, amount: 150, unit: ml }
    - { name: sugar, unit: to_taste, isOptional: true }
  steps:
    - Pour the hot water into the base, keeping it below the safety valve.
    - Fill the basket with the ground coffee and level it with a finger. Do not tamp, which can block the pot.
    - Hold the hot base in a towel, screw the top on tightly and set it over medium-low heat.
    - After about 3 minutes coffee will ooze into the top. Take the pot off at the first gurgle and cool the base under the tap.
    - Stir the coffee in the pot, pour into small cups and sweeten with sugar as you like.
  servingTip: Drink it straight after a meal, or tip it into a bowl of hot milk for an Italian breakfast at home.
  info: Bialetti's eight-sided pot has stood on Italian stoves since the 1930s. Its reputation for bitterness comes from the sputtering steam at the end, so stop it early. A pot works well only when full, so choose the size to match the servings.
  illustrationSpec:
    colors: ['#532B15', '#261208']
    texture: cloudy
    effects: [steam]

- id: drip-coffee
  name: Drip Coffee
  aliases: [Filter Coffee]
  sourceId: traditional
  tags: [Brewed, Hot, Classic, Breakfast]
  glass: Mug
  servings: 4
  prepMinutes: 10
  ingredients:
    - { name: ground coffee, amount: 64, unit: g, note: Medium grind }
    - { name: water, amount: 1100, unit: ml, note: Cold }
    - { name: milk, unit: to_taste, note: To serve, isOptional: true }
  steps:
    - Fill the machine's tank with the water. Fold the seams of a paper filter so that it sits open in the basket.
    - Add the ground coffee and tap the basket to flatten it.
    - Switch on and let the whole cycle finish, about 6 minutes. A cup stolen early takes the strongest part of the pot.
    - Swirl the carafe and pour, passing the milk separately.
  servingTip: Move whatever is left to a thermos, since half an hour on the hot plate turns it harsh.
  info: Weak, bitter drip coffee usually comes from too few grounds, not too many. The cup marks on a carafe differ from brand to brand, so measure the water yourself once and note where it reaches.
  illustrationSpec:
    colors: ['#6A3A1B', '#34190B']
    texture: clear
    effects: [steam]

- id: siphon-coffee
  name: Siphon Coffee
  aliases: [Vacuum Pot Coffee]
  sourceId: traditional
  tags: [Brewed, Hot, After dinner]
  glass: Teacup
  servings: 2
  prepMinutes: 12
  ingredients:
    - { name: ground coffee, amount: 24, unit: g, note: Medium grind }
    - { name: hot water, amount: 360, unit: ml }
  steps:
    - Hook the rinsed cloth filter into the upper chamber. Pour the hot water into the globe and dry the outside, since wet glass can crack over a flame.
    - Light the burner. When bubbles rise steadily, seat the upper chamber and watch the water climb into it.
    - Lower the flame, add the ground coffee and paddle it under. Brew for 1 minute.
    - Stir once more and put out the burner. As the globe cools, it sucks the coffee back down in about 45 seconds.
    - Rock the upper chamber loose, rest it in its stand and pour from the globe.
  servingTip: Brew it at the table for the spectacle, then wait a few minutes, because it comes out hotter than other coffee.
  info: This nineteenth-century European apparatus is still a specialty of Japan's old-style kissaten coffee shops. Steady heat and a cloth filter give a very aromatic, silky cup. Never let the globe boil dry.
  illustrationSpec:
    colors: ['#8D4B22', '#4D230F']
    texture: clear
    effects: [steam]

- id: cowboy-coffee
  name: Cowboy Coffee
  aliases: [Campfire Coffee]
  sourceId: traditional
  tags: [Brewed, Hot, Breakfast]
  glass: Mug
  servings: 4
  prepMinutes: 15
  ingredients:
    - { name: ground coffee, amount: 60, unit: g, note: Coarse grind }
    - { name: water, amount: 1000, unit: ml }
    - { name: cold water, amount: 60, unit: ml, note: For settling }
  steps:
    - Bring the water to a boil in a pot over the fire or a camp stove, then drag it to the side until it stops bubbling.
    - Stir in the ground coffee, cover and leave near the heat for 4 minutes, stirring again halfway.
    - Sprinkle the cold water over the surface and down the spout, and let the grounds sink for 2 minutes.
    - Pour in one slow tilt, without rocking the pot, and stop when you see sludge.
  servingTip: Fill every enamel mug at once, as coffee left on the grounds keeps getting stronger.
  info: It needs no equipment but a pot, and made with care it is as good as French press. High in the mountains water boils cooler, so give it an extra minute or two.
  illustrationSpec:
    colors: ['#57331C', '#2A170C']
    texture: cloudy
    effects: [steam]

- id: percolator-coffee
  name: Percolator Coffee
  sourceId: traditional
  tags: [Brewed, Hot, Bitter]
  glass: Coffee cup
  servings: 6
  prepMinutes: 20
  ingredients:
    - { name: ground coffee, amount: 66, unit: g, note: Coarse grind }
    - { name: water, amount: 1200, unit: ml, note: Cold }
  steps:
    - Pour the water into the percolator, checking that it stays below the basket. Fit the stem, add the ground coffee and put on both lids.
    - Heat on medium until the first spurt hits the glass knob.
    - Turn the heat down so that it perks lazily, with a pause between spurts, and keep it there for 7 minutes, until the knob shows deep brown.
    - Take it off the stove, lift out the hot basket with a mitt and let the pot settle for 2 minutes before pouring.
  servingTip: Pour it very hot into cups with saucers, next to a slice of pie or a plain doughnut.
  info: The percolator ruled American kitchens until drip machines arrived in the 1970s. It sends the same coffee through the grounds again and again, so use a mild medium roast and never let it reach a rolling boil.
  illustrationSpec:
    colors: ['#5B3017', '#2C1509']
    texture: clear
    effects: [steam]

- id: cold-brew-coffee
  name: Cold Brew Coffee
  aliases: [Cold Brew]
  sourceId: traditional
  tags: [Iced, Brewed, Make ahead, Summer]
  glass: Jar
  servings: 4
  prepMinutes: 600
  ingredients:
    - { name: ground coffee, amount: 90, unit: g, note: Coarse grind }
    - { name: water, amount: 1000, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
  steps:
    - Stir the ground coffee and water together in a large jar until nothing floats dry.
    - Cover and steep in the refrigerator for 14 to 18 hours.
    - Pour through a sieve to remove most of the grounds, then through a paper filter. Let it drip without squeezing.
    - Serve over ice, adding a splash of water if it is stronger than you like.
  servingTip: Start a jar on Sunday afternoon; strained and refrigerated, it keeps for a week.
  info: Cold water draws out coffee's chocolate and malt flavors and leaves much of the sharpness behind. The work takes ten minutes, but allow at least 14 hours for steeping. It tastes mild and still carries plenty of caffeine.
  illustrationSpec:
    colors: ['#7B421C', '#2F160A']
    texture: clear
    ice: cubed
    effects: [straw]

- id: instant-coffee
  name: Instant Coffee
  sourceId: traditional
  tags: [Hot, Breakfast]
  glass: Mug
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: instant coffee, amount: 2, unit: tsp }
    - { name: hot water, amount: 210, unit: ml }
    - { name: cold water, amount: 1, unit: tbsp }
    - { name: milk, amount: 30, unit: ml, isOptional: true }
    - { name: sugar, unit: to_taste, isOptional: true }
  steps:
    - Stir the instant coffee with the cold water in a mug until no granules are left.
    - Top up with the hot water at about 85°C (185°F), a few minutes off the boil.
    - Add the milk and sugar to your liking and stir again.
  servingTip: A chocolate-coated cookie for dunking does a great deal for it.
  info: Instant coffee has been brewed once already and needs only dissolving, so a cold start prevents lumps and boiling water adds nothing. Freeze-dried granules keep more aroma than powder, as long as the jar stays tightly shut.
  illustrationSpec:
    colors: ['#A06E42', '#774821']
    texture: creamy
    effects: [steam]

- id: immersion-dripper-coffee
  name: Immersion Dripper Coffee
  aliases: [Clever Dripper Coffee]
  sourceId: traditional
  tags: [Brewed, Hot, Breakfast]
  glass: Glass mug
  servings: 1
  prepMinutes: 7
  ingredients:
    - { name: ground coffee, amount: 20, unit: g, note: Medium grind }
    - { name: water, amount: 320, unit: ml }
  steps:
    - Line the dripper with a rinsed paper filter and stand it on the counter, where its valve stays shut.
    - Boil the water and pour it in first, then add the ground coffee and stir it under. This order keeps the paper from clogging.
    - Steep for 2 minutes, nudge the crust so that it sinks, and wait 30 seconds more.
    - Set the dripper on a mug to open the valve and let it drain for about 1 minute.
  servingTip: Choose this on mornings when you would rather butter the toast than stand over a kettle.
  info: It steeps like a French press and filters like a pour-over, giving a sweet, full cup with no silt. Pouring technique makes no difference, so the result is the same every day.
  illustrationSpec:
    colors: ['#80451F', '#40200D']
    texture: clear
    effects: [steam]

- id: homemade-electrolyte-drink
  name: Homemade Electrolyte Drink
  sourceId: traditional
  tags: [Workout, Citrus, Refreshing, Make ahead]
  glass: Pint
  servings: 2
  prepMinutes: 5
  ingredients:
    - { name: orange juice, amount: 180, unit: ml }
    - { name: lemon juice, amount: 30, unit: ml }
    - { name: honey, amount: 1.5, unit: tbsp }
    - { name: salt, amount: 0.25, unit: tsp }
    - { name: water, amount: 600, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 2, unit: piece, note: 'Wedges, to garnish', isOptional: true }
  steps:
    - Stir the honey and salt into the lemon juice until both dissolve, which they are slow to do in cold water.
    - Add the orange juice through a sieve, since pulp clogs the valve of a sports bottle.
    - Mix in the water, then bottle it or pour it over ice with an orange wedge.
  servingTip: Freeze a half-filled bottle overnight and top it up before you leave, so that it stays cold to the end of practice.
  info: It is about as sweet and salty as a bottled sports drink, but tastes of real fruit. It keeps for two days chilled. This is a drink for exercise, not a replacement for a medical rehydration solution.
  illustrationSpec:
    colors: ['#FFE28A', '#FDBE4A']
    texture: cloudy
    ice: cubed
    garnishes: [orange-wedge]
    effects: [straw]

- id: coconut-water-refresher
  name: Coconut Water Refresher
  sourceId: original
  tags: [Workout, Tropical, Refreshing, Plant-based]
  glass: Can glass
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: coconut water, amount: 240, unit: ml, note: Chilled }
    - { name: pineapple juice, amount: 60, unit: ml }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: mint, amount: 2, unit: piece, note: Sprigs }
    - { name: salt, unit: to_taste }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 1, unit: slice, note: 'Wheel, to garnish', isOptional: true }
  steps:
    - Put the pineapple juice, lime juice, half of the mint and a good pinch of salt in a jar with a few ice cubes.
    - Shake for 10 seconds, so that the ice bruises the mint and the pineapple foams.
    - Strain over fresh ice, pour in the coconut water and garnish with the lime wheel and remaining mint.
  servingTip: Have it while you stretch after a hot yoga class or a summer run.
  info: Packaged coconut water can taste flat and a little sweet, and lime is the cure. Buy one with no added sugar, since the pineapple brings enough.
  illustrationSpec:
    colors: ['#FAF8DC', '#F1EAA8']
    texture: cloudy
    ice: cubed
    garnishes: [mint, lime-wheel]
    effects: [straw]

- id: salted-lychee-cooler
  name: Salted Lychee Cooler
  sourceId: traditional
  tags: [Workout, Fruity, Floral, Summer, Plant-based]
  glass: Collins
  servings: 2
  prepMinutes: 30
  ingredients:
    - { name: lychees, amount: 180, unit: g, note: 'Ripe, peeled and pitted' }
    - { name: salt, amount: 0.125, unit: tsp }
    - { name: lemon juice, amount: 22.5, unit: ml }
    - { name: sugar, amount: 4, unit: tsp }
    - { name: water, amount: 480, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 2, unit: slice, note: 'Wheels, to garnish', isOptional: true }
  steps:
    - Tear the lychees into a bowl, toss them with the salt and sugar and leave for 20 minutes, until they sit in syrup.
    - Crush them thoroughly with a muddler, then stir in the water and lemon juice.
    - Strain, pressing the flesh dry, and serve over ice with a lemon wheel.
  servingTip: Take it along on a humid day of walking or gardening.
  info: Salted fruit drinks fill Japan's vending machines every summer, and lychee is a favorite. The salt should make the fruit taste riper without being obvious. With canned lychees, use some of their syrup in place of the sugar.
  illustrationSpec:
    colors: ['#FCF7F1', '#F4E4DE']
    texture: cloudy
    ice: cubed
    garnishes: [lemon-wheel]
    effects: [straw]

- id: maple-sports-drink
  name: Maple Sports Drink
  sourceId: traditional
  tags: [Workout, Refreshing, Plant-based]
  glass: Jar
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: maple syrup, amount: 30, unit: ml }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: salt, amount: 0.125, unit: tsp }
    - { name: water, amount: 450, unit: ml, note: Cold }
    - { name: ginger, amount: 2, unit: slice, isOptional: true }
    - { name: lime, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Pour half of the water into a bottle or jar, then add the maple syrup, lime juice and salt.
    - Close it and shake for 10 seconds, until no salt grains slide along the bottom.
    - Add the remaining water and the ginger, which can steep as you go. Save the lime wedge for drinking it at home.
  servingTip: Sip it steadily over an hour of riding, and wash the bottle as soon as you are back.
  info: Cyclists and skiers in maple country like the syrup because it dissolves instantly in cold water. Its mild flavor is still pleasant once the bottle has gone warm, and a dark grade tastes most clearly of maple.
  illustrationSpec:
    colors: ['#F5DFAA', '#E4B96C']
    texture: clear
    garnishes: [lime-wedge]
    inclusions: [ginger]

- id: green-tea-sports-drink
  name: Green Tea Sports Drink
  sourceId: original
  tags: [Workout, Iced, Make ahead, Plant-based]
  glass: Pint
  servings: 2
  prepMinutes: 185
  ingredients:
    - { name: green tea, amount: 6, unit: g }
    - { name: white grape juice, amount: 240, unit: ml }
    - { name: lemon juice, amount: 15, unit: ml }
    - { name: salt, amount: 0.25, unit: tsp, note: Scant }
    - { name: water, amount: 600, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 2, unit: slice, note: 'Wheels, to garnish', isOptional: true }
  steps:
    - Stir the green tea into the cold water and refrigerate for 3 hours, until the leaves have opened and sunk.
    - Strain, then stir in the grape juice, lemon juice and salt. The lemon will bleach the tea a shade paler.
    - Fill your bottles, or serve it over ice with a lemon wheel.
  servingTip: Use it for morning sessions, since the tea brings a little caffeine.
  info: Cold steeping leaves behind most of the tannin that would dry your mouth mid-workout. Grape juice supplies all of the sugar, so this suits people who find ordinary sports drinks cloying.
  illustrationSpec:
    colors: ['#EEF0B4', '#D2DA7C']
    texture: clear
    ice: cubed
    garnishes: [lemon-wheel]

- id: sattu-sharbat
  name: Sattu Sharbat
  sourceId: traditional
  tags: [Workout, Protein, Savory, Regional, Plant-based]
  glass: Tumbler
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: sattu, amount: 35, unit: g }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: black salt, amount: 0.25, unit: tsp }
    - { name: ground cumin, amount: 0.25, unit: tsp, note: Roasted }
    - { name: water, amount: 270, unit: ml, note: Cold }
    - { name: green chili, amount: 2, unit: g, note: Minced, isOptional: true }
    - { name: mint, amount: 2, unit: g, note: 'Chopped, plus a sprig to garnish' }
    - { name: lime, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Stir the sattu with a splash of the water in a tumbler until it is as smooth as tahini.
    - Add the rest of the water gradually, then the lime juice, black salt and cumin.
    - Mix in the chili and chopped mint, garnish with a sprig and the lime wedge, and drink before the flour settles.
  servingTip: It is filling enough to carry you from a morning workout to lunch.
  info: Roadside stalls across Bihar mix this toasty, tangy drink through the hot months, often with minced onion on top. Sattu is ground from roasted gram and is ready to eat; besan looks the same but is raw and cannot replace it.
  illustrationSpec:
    colors: ['#EDD9A3', '#D5B56E']
    texture: speckled
    garnishes: [mint, lime-wedge]

- id: nabeez
  name: Nabeez
  aliases: [Date Water]
  sourceId: traditional
  tags: [Infused water, Regional, Breakfast, Make ahead, Plant-based]
  glass: Rocks
  servings: 2
  prepMinutes: 485
  ingredients:
    - { name: dates, amount: 90, unit: g }
    - { name: water, amount: 500, unit: ml }
    - { name: mint, amount: 2, unit: piece, note: 'Sprigs, to garnish', isOptional: true }
  steps:
    - Pit the dates, check that they are clean inside and tear them into quarters.
    - Cover them with the water in a lidded jar and refrigerate for 8 hours, until it is the color of weak tea.
    - Press the softened fruit with a spoon for a sweeter drink, then strain into glasses and add the mint.
  servingTip: Drink it before an early start, and eat the soaked dates with yogurt.
  info: This lightly sweet, toffee-scented water is an old Arabian drink that many Muslims take before dawn or at sunset in Ramadan. It is meant to be unfermented, so keep it cold and finish it within a day or two.
  illustrationSpec:
    colors: ['#E9BE78', '#C58638']
    texture: clear
    garnishes: [mint]

- id: pickle-brine-cooler
  name: Pickle Brine Cooler
  sourceId: original
  tags: [Workout, Savory, Sour, Sparkling]
  glass: Highball
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: pickle brine, amount: 45, unit: ml, note: From dill pickles }
    - { name: cucumber, amount: 50, unit: g, note: Sliced }
    - { name: soda water, amount: 180, unit: ml, note: Chilled }
    - { name: lemon juice, amount: 7.5, unit: ml }
    - { name: honey, amount: 2, unit: tsp }
    - { name: ice, unit: to_taste }
  steps:
    - Pour the pickle brine through a tea strainer into a tall glass and stir in the honey and lemon juice until smooth.
    - Add most of the cucumber and press it until the slices crack.
    - Fill with ice and soda water, stir briefly and put the last cucumber slice on the rim.
  servingTip: It tastes best when you have really sweated, after tennis or a long shift outdoors.
  info: Plenty of athletes swig brine straight from the jar, and this turns it into something like a salty, dill-scented lemonade. Brines vary a great deal, so taste as you go, and pass on it if you are limiting sodium.
  illustrationSpec:
    colors: ['#EFF3BE', '#D3DF84']
    texture: clear
    ice: cubed
    garnishes: [cucumber]
    inclusions: [cucumber]
    effects: [bubbles]

- id: chocolate-protein-shake
  name: Chocolate Protein Shake
  sourceId: traditional
  tags: [Protein, Chocolate, Workout, Classic]
  glass: Pint
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: chocolate protein powder, amount: 30, unit: g }
    - { name: milk, amount: 240, unit: ml }
    - { name: banana, amount: 70, unit: g, note: Sliced and frozen }
    - { name: cocoa powder, amount: 1, unit: tbsp }
    - { name: ice, amount: 80, unit: g }
    - { name: salt, unit: to_taste }
    - { name: cacao nibs, amount: 1, unit: tsp, note: To top, isOptional: true }
  steps:
    - Blend the milk, cocoa, banana, ice and a pinch of salt on high for 40 seconds, until the ice is gone.
    - Turn the speed to low, add the protein powder and blend for just 10 seconds. Any longer and whey whips into foam.
    - Pour into a pint glass and scatter the cacao nibs on top.
  servingTip: Rinse the blender before you sit down to drink, because dried whey sets like glue.
  info: Chocolate powders tend to be very sweet and not very chocolaty. Plain cocoa and salt correct both faults and cover the aftertaste of the sweetener.
  illustrationSpec:
    colors: ['#A2765A', '#6F4530']
    texture: creamy
    dusting: chocolate
    effects: [straw]

- id: vanilla-protein-shake
  name: Vanilla Protein Shake
  sourceId: traditional
  tags: [Protein, Workout, Creamy, Classic]
  glass: Jar
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: vanilla protein powder, amount: 30, unit: g }
    - { name: milk, amount: 240, unit: ml, note: Very cold }
    - { name: Greek yogurt, amount: 60, unit: g }
    - { name: vanilla extract, amount: 0.5, unit: tsp }
    - { name: ice, unit: to_taste }
    - { name: ground cinnamon, unit: to_taste, note: For dusting, isOptional: true }
  steps:
    - Pour the milk into a large jar before anything else, so that no powder cakes in the corners.
    - Add the yogurt, vanilla, protein powder and a few ice cubes, and screw the lid on tight.
    - Shake hard for 30 seconds. The cubes act as a whisk and break up the lumps.
    - Let the foam settle for 1 minute, then open the jar and dust with cinnamon.
  servingTip: Carry the powder dry and mix it at the gym, since a made-up shake spoils in a warm bag.
  info: No blender is needed for this one. With so little to hide behind, the powder matters; a blend of whey and casein comes out thicker and more like melted ice cream than whey isolate does.
  illustrationSpec:
    colors: ['#FDF7E4', '#F2E4BE']
    texture: creamy
    ice: cubed
    dusting: cinnamon
    effects: [straw]

- id: peanut-butter-protein-shake
  name: Peanut Butter Protein Shake
  sourceId: traditional
  tags: [Protein, Nutty, Workout]
  glass: Can glass
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: peanut butter, amount: 2, unit: tbsp, note: Smooth }
    - { name: vanilla protein powder, amount: 30, unit: g }
    - { name: milk, amount: 210, unit: ml }
    - { name: dates, amount: 25, unit: g, note: 'Soft, pitted' }
    - { name: ice, amount: 120, unit: g }
    - { name: peanuts, amount: 1, unit: tsp, note: 'Salted and crushed, to top', isOptional: true }
  steps:
    - Blend the milk, dates and peanut butter for 40 seconds with no ice, which would harden the dates into pellets.
    - Add the ice and blend for 25 seconds, until thick and frosty.
    - Pulse in the protein powder, scraping down the sides once.
    - Pour and sprinkle with the crushed peanuts.
  servingTip: Have it after training rather than before, as this much peanut butter sits heavily.
  info: Dates take the place of the usual banana and push the flavor toward peanut brittle. Powdered peanut butter makes a lighter shake with the same taste.
  illustrationSpec:
    colors: ['#E9CDA0', '#CFA468']
    texture: frozen
    dusting: nuts
    effects: [straw]

- id: berry-protein-smoothie
  name: Berry Protein Smoothie
  sourceId: traditional
  tags: [Protein, Berry, Workout, Breakfast]
  glass: Pint
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: mixed berries, amount: 160, unit: g, note: Frozen }
    - { name: vanilla protein powder, amount: 30, unit: g }
    - { name: kefir, amount: 180, unit: ml }
    - { name: water, amount: 60, unit: ml }
    - { name: strawberry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Stir the protein powder and water in your glass until they make a smooth cream.
    - Blend the kefir and mixed berries for 50 seconds. The mixture will be very stiff.
    - Pour in the protein cream and blend for 10 seconds, until it loosens and the color evens out.
    - Return it all to the glass and add the strawberry.
  servingTip: In an insulated bottle it stays icy through an hour's workout.
  info: Sour berries and kefir are just what a sweetened powder needs, and together they taste like frozen yogurt. If your powder is unflavored, add a spoonful of honey.
  illustrationSpec:
    colors: ['#D684B0', '#AC4E88']
    texture: speckled
    garnishes: [strawberry]
    effects: [straw]

- id: coffee-protein-shake
  name: Coffee Protein Shake
  aliases: [Proffee]
  sourceId: traditional
  tags: [Protein, Iced, Workout, Breakfast]
  glass: Can glass
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: espresso, amount: 60, unit: ml }
    - { name: vanilla protein powder, amount: 25, unit: g }
    - { name: milk, amount: 210, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
  steps:
    - Shake the milk and protein powder in a sealed bottle for 20 seconds, until no lumps cling to the sides.
    - Fill a glass with ice, pour the espresso over it and swirl for 15 seconds, until the coffee is cold.
    - Add the protein milk, letting its froth settle on top, and stir before drinking.
  servingTip: It takes care of coffee and a shake at once on the way to an early class.
  info: Expect something much like an iced vanilla latte. Never put the powder straight into hot coffee, where whey cooks into rubbery clumps that no amount of shaking will undo.
  illustrationSpec:
    colors: ['#EBD6B8', '#C29A6C', '#8A5A34']
    texture: creamy
    ice: cubed
    topping: foam
    effects: [straw]

- id: green-protein-smoothie
  name: Green Protein Smoothie
  sourceId: original
  tags: [Protein, Green, Workout]
  glass: Pint
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: spinach, amount: 40, unit: g }
    - { name: vanilla protein powder, amount: 30, unit: g }
    - { name: peaches, amount: 140, unit: g, note: Frozen slices }
    - { name: almond milk, amount: 270, unit: ml }
    - { name: pumpkin seeds, amount: 20, unit: g, note: Hulled }
  steps:
    - Keep a few pumpkin seeds for the top and blend the rest with the almond milk and spinach for 1 minute.
    - Add the peaches and blend for 35 seconds, until the drink is a smooth pistachio green.
    - Mix in the protein powder with a few short pulses, then pour and add the saved seeds.
  servingTip: Freeze the spinach, peaches and seeds together in single bags, ready to tip into the blender.
  info: Peach is used because the usual pineapple and kiwi have enzymes that turn whey bitter. The pumpkin seeds add richness and a little protein of their own.
  illustrationSpec:
    colors: ['#BEDC8C', '#8DBB5C']
    texture: creamy
    dusting: seeds
    effects: [straw]

- id: cottage-cheese-smoothie
  name: Cottage Cheese Smoothie
  sourceId: traditional
  tags: [Protein, Berry, Creamy, Breakfast, Kid-friendly]
  glass: Tumbler
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: cottage cheese, amount: 130, unit: g, note: Full-fat }
    - { name: strawberries, amount: 150, unit: g, note: Frozen }
    - { name: milk, amount: 120, unit: ml }
    - { name: honey, amount: 1, unit: tbsp }
    - { name: vanilla extract, amount: 0.5, unit: tsp }
    - { name: graham crackers, amount: 8, unit: g, note: To top, isOptional: true }
    - { name: strawberry, amount: 1, unit: piece, note: 'Fresh, to garnish', isOptional: true }
  steps:
    - Whip the cottage cheese with the milk, honey and vanilla for 40 seconds in the blender, until not one curd remains.
    - Add the frozen strawberries and blend for 40 seconds, until thick and pink.
    - Pour, crush the graham cracker over the top and add the fresh berry.
  servingTip: Let doubters taste it before you tell them what is in it.
  info: Once blended, the salt and tang of cottage cheese come across as strawberry cheesecake. Brands differ a lot in saltiness, and a low-sodium one gives the most dessert-like result.
  illustrationSpec:
    colors: ['#FBCBD0', '#F4A0AE']
    texture: creamy
    dusting: crumbs
    garnishes: [strawberry]
    effects: [straw]

- id: silken-tofu-smoothie
  name: Silken Tofu Smoothie
  sourceId: traditional
  tags: [Protein, Plant-based, Creamy, Tropical]
  glass: Collins
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: silken tofu, amount: 150, unit: g, note: Chilled }
    - { name: mango, amount: 130, unit: g, note: Frozen chunks }
    - { name: orange juice, amount: 120, unit: ml }
    - { name: agave syrup, amount: 2, unit: tsp }
    - { name: lemon juice, amount: 1, unit: tsp }
    - { name: orange, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Pour off the liquid in the tofu package, which carries most of the beany taste, and slide the tofu into the blender.
    - Add the orange juice, lemon juice and agave and blend for 15 seconds, until it looks like drinking yogurt.
    - Add the mango, blend for 40 seconds more and serve with the orange wedge.
  servingTip: Keep the rest of the block under fresh water in the refrigerator and make another within two days.
  info: Silken tofu gives a custard texture with no dairy and no powder. It must be the silken kind, labeled ready to eat, since regular tofu blends up grainy.
  illustrationSpec:
    colors: ['#FFE49A', '#FBC862']
    texture: creamy
    garnishes: [orange-wedge]
    effects: [straw]

- id: greek-yogurt-smoothie
  name: Greek Yogurt Smoothie
  sourceId: original
  tags: [Protein, Yogurt, Nutty, Breakfast]
  glass: Tumbler
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: Greek yogurt, amount: 200, unit: g }
    - { name: honey, amount: 1.5, unit: tbsp }
    - { name: walnuts, amount: 20, unit: g, note: Toasted }
    - { name: milk, amount: 90, unit: ml }
    - { name: ice, amount: 60, unit: g }
    - { name: thyme, amount: 1, unit: piece, note: 'Sprig, to garnish', isOptional: true }
  steps:
    - Rub the walnuts in a dish towel to shed their bitter, papery skins, and break up a few pieces for the top.
    - Blend the others with the milk and most of the honey for 40 seconds.
    - Add the yogurt and ice and blend for 20 seconds, only until the ice is crushed.
    - Pour, trail the last of the honey over the surface, and add the broken walnuts and the thyme.
  servingTip: Ripe figs or a bunch of grapes are all it needs beside it.
  info: This is yiaourti me meli, the yogurt and honey that ends many Greek meals, loosened enough to drink. The honey is the main flavor, so use a bold one such as thyme or pine.
  illustrationSpec:
    colors: ['#FCF6E6', '#EEDFBC']
    texture: creamy
    dusting: nuts
    drizzle: caramel
    garnishes: [thyme]

- id: chocolate-cherry-smoothie
  name: Chocolate Cherry Smoothie
  sourceId: traditional
  tags: [Protein, Chocolate, Berry, Workout]
  glass: Can glass
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: cherries, amount: 160, unit: g, note: 'Dark, pitted and frozen' }
    - { name: chocolate protein powder, amount: 30, unit: g }
    - { name: milk, amount: 150, unit: ml }
    - { name: tart cherry juice, amount: 60, unit: ml }
    - { name: Greek yogurt, amount: 50, unit: g }
    - { name: dark chocolate, unit: to_taste, note: For shaving, isOptional: true }
  steps:
    - Leave a cherry out to thaw for the garnish, and pulse the rest with the cherry juice. A sharp rattle means a pit to fish out.
    - Add the milk and yogurt and blend for 45 seconds.
    - Add the protein powder and run on low for 10 seconds, until the red deepens to mahogany.
    - Shave chocolate over the glass with a vegetable peeler and top with the cherry.
  servingTip: After an evening session it does duty as both the shake and dessert.
  info: Sweet cherries tend to vanish behind chocolate, and the splash of tart juice brings them back. Pomegranate juice does the same job if that is easier to find.
  illustrationSpec:
    colors: ['#94525A', '#632A36']
    texture: speckled
    dusting: chocolate
    garnishes: [cherry]
    effects: [straw]

- id: hemp-seed-smoothie
  name: Hemp Seed Smoothie
  sourceId: original
  tags: [Protein, Plant-based, Berry, Nutty]
  glass: Jar
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: hemp seeds, amount: 40, unit: g, note: Hulled }
    - { name: blueberries, amount: 90, unit: g, note: Frozen }
    - { name: banana, amount: 90, unit: g, note: Sliced and frozen }
    - { name: water, amount: 210, unit: ml, note: Cold }
    - { name: maple syrup, amount: 1, unit: tsp }
    - { name: salt, unit: to_taste }
  steps:
    - Hold back a pinch of the hemp seeds. Blend the rest with the water, maple syrup and a few grains of salt for 45 seconds, until milky white.
    - Add the blueberries and banana to the hemp milk and blend for 40 seconds.
    - Pour into a jar and sprinkle with the last of the seeds.
  servingTip: Turn to it on the morning you find there is no milk in the house.
  info: Hulled hemp seeds are soft enough to become milk with no soaking, and they taste a little like pine nuts. Their oil spoils quickly, so keep the open bag in the refrigerator.
  illustrationSpec:
    colors: ['#A896C2', '#7A649E']
    texture: speckled
    dusting: seeds
    effects: [straw]

- id: white-bean-cinnamon-smoothie
  name: White Bean Cinnamon Smoothie
  sourceId: original
  tags: [Protein, Plant-based, Spiced, Breakfast]
  glass: Tumbler
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: white beans, amount: 80, unit: g, note: 'Canned, unseasoned' }
    - { name: ground cinnamon, amount: 0.75, unit: tsp }
    - { name: banana, amount: 100, unit: g, note: Sliced and frozen }
    - { name: soy milk, amount: 210, unit: ml }
    - { name: dates, amount: 25, unit: g, note: Pitted }
    - { name: vanilla extract, amount: 1, unit: tsp }
  steps:
    - Rinse the beans under the tap until they stop foaming.
    - Blend them with the soy milk, dates, vanilla and nearly all the cinnamon for 1 minute, until the skins are undetectable.
    - Add the banana, blend for 30 seconds and dust the glass with the rest of the cinnamon.
  servingTip: Freeze the remainder of the can in portions, which can go into the blender as they are.
  info: Beans make an inexpensive, very creamy base that tastes like snickerdoodle dough once it is spiced. Use only canned or fully boiled ones, because raw and merely soaked beans are toxic.
  illustrationSpec:
    colors: ['#F0E0C4', '#D9BE96']
    texture: creamy
    dusting: cinnamon
    effects: [straw]

- id: high-calorie-oat-shake
  name: High-Calorie Oat Shake
  aliases: [Mass Gainer Shake]
  sourceId: traditional
  tags: [Protein, Workout, Nutty, Breakfast]
  glass: Pint
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: rolled oats, amount: 60, unit: g }
    - { name: whole milk, amount: 300, unit: ml, note: Very cold }
    - { name: peanut butter, amount: 2, unit: tbsp }
    - { name: banana, amount: 100, unit: g, note: Peeled }
    - { name: protein powder, amount: 30, unit: g }
    - { name: honey, amount: 1, unit: tbsp }
  steps:
    - Mill the oats on their own in the blender for 30 seconds, until as fine as you can get them.
    - Add the milk, banana, peanut butter and honey and blend for 40 seconds.
    - Work in the protein powder on the lowest speed, since extra air only makes a big shake harder to finish.
    - Pour right away, before the oats have time to stiffen it.
  servingTip: Sip it between meals, or have half now and half later, so that it does not crowd out dinner.
  info: One glass holds roughly 850 calories, nearly all from ordinary groceries. The banana is fresh and there is no ice, because a thinner shake goes down more easily.
  illustrationSpec:
    colors: ['#EEDDBA', '#D6BA88']
    texture: speckled
    effects: [straw]

- id: kinako-banana-smoothie
  name: Kinako Banana Smoothie
  sourceId: traditional
  tags: [Protein, Nutty, Regional, Plant-based, Breakfast]
  glass: Highball
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: kinako, amount: 3, unit: tbsp }
    - { name: banana, amount: 110, unit: g, note: 'Ripe, peeled' }
    - { name: soy milk, amount: 210, unit: ml, note: Chilled }
    - { name: black sesame seeds, amount: 1, unit: tsp, note: Toasted }
    - { name: brown sugar syrup, amount: 2, unit: tsp, note: Or kuromitsu, isOptional: true }
  steps:
    - Crush the sesame seeds in a mortar until fragrant, as whole ones slip past the blades.
    - Blend them with the soy milk, banana and all but a pinch of the kinako for 30 seconds.
    - Drizzle the syrup down the inside of the glass, pour in the smoothie and dust with the remaining kinako.
  servingTip: Have it with a thick slice of toasted milk bread, as a Japanese coffee shop might serve it.
  info: Kinako is flour ground from roasted soybeans, best known as the golden coating on mochi, and it tastes much like peanuts. Stirring it into milk with banana is an everyday breakfast in Japan.
  illustrationSpec:
    colors: ['#EBD8AA', '#D2B67A']
    texture: speckled
    dusting: crumbs
    drizzle: brown-sugar
    effects: [straw]

- id: vegan-protein-smoothie
  name: Vegan Protein Smoothie
  sourceId: original
  tags: [Protein, Plant-based, Workout, Berry]
  glass: Pint
  servings: 1
  prepMinutes: 9
  ingredients:
    - { name: plant protein powder, amount: 25, unit: g }
    - { name: soy milk, amount: 270, unit: ml }
    - { name: strawberries, amount: 100, unit: g, note: Frozen }
    - { name: banana, amount: 90, unit: g, note: Sliced and frozen }
    - { name: almond butter, amount: 1, unit: tbsp }
    - { name: strawberry, amount: 1, unit: piece, note: 'Fresh, to garnish', isOptional: true }
  steps:
    - Blend the soy milk, protein powder and almond butter for 10 seconds.
    - Walk away for 5 minutes while the powder absorbs the liquid and loses its chalkiness.
    - Add the frozen strawberries and banana and blend for 45 seconds, thinning with more soy milk if it stalls.
    - Pour into a pint glass and add the fresh strawberry.
  servingTip: Finish it within half an hour, after which pea protein thickens it beyond the reach of a straw.
  info: Plant powders behave the opposite way from whey, so they go in first and get time to soak. A little fat from the almond butter smooths over their earthy taste.
  illustrationSpec:
    colors: ['#F2C0B4', '#E29890']
    texture: speckled
    garnishes: [strawberry]
    effects: [straw]

- id: vegan-vanilla-shake
  name: Vegan Vanilla Shake
  sourceId: original
  tags: [Plant-based, Creamy, Nutty, Make ahead, Kid-friendly]
  glass: Milkshake glass
  servings: 2
  prepMinutes: 270
  ingredients:
    - { name: cashews, amount: 120, unit: g, note: Raw }
    - { name: oat milk, amount: 480, unit: ml }
    - { name: vanilla extract, amount: 2.5, unit: tsp }
    - { name: maple syrup, amount: 60, unit: ml }
    - { name: salt, amount: 0.125, unit: tsp }
    - { name: hot water, unit: to_taste, note: For soaking }
    - { name: cherries, amount: 2, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Soak the cashews in hot water for 20 minutes, then drain them.
    - Blend them with the maple syrup, vanilla, salt and half of the oat milk for 2 minutes, until the cream feels slick between your fingers.
    - Freeze the cream in a cube tray for 4 hours.
    - Blend the cubes with the remaining oat milk for 30 seconds, until thick and smooth.
    - Pour into tall glasses and put a cherry on each.
  servingTip: The cubes keep for a month in a bag, ready for whenever veggie burgers are on the grill.
  info: Cashews have the mild fat that plant milks lack, so this is rich without any store-bought ice cream or a taste of coconut. Roasted nuts would make it a cashew shake, so be sure they are raw.
  illustrationSpec:
    colors: ['#FAF0DA', '#EBD9B2']
    texture: creamy
    garnishes: [cherry]
    effects: [straw]

- id: vegan-chocolate-shake
  name: Vegan Chocolate Shake
  sourceId: original
  tags: [Plant-based, Chocolate, Kid-friendly]
  glass: Milkshake glass
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: dairy-free vanilla ice cream, amount: 230, unit: g }
    - { name: cocoa powder, amount: 2, unit: tbsp }
    - { name: soy milk, amount: 105, unit: ml, note: Cold }
    - { name: almond butter, amount: 1, unit: tbsp }
    - { name: maple syrup, amount: 2, unit: tsp }
    - { name: cacao nibs, amount: 1, unit: tsp, note: To top, isOptional: true }
  steps:
    - Blend the soy milk, cocoa, almond butter and maple syrup for 20 seconds, until they look like melted chocolate.
    - Add the ice cream while it is still firm and pulse five or six times, finishing with a spoon if a few streaks remain.
    - Pour into a chilled glass and sprinkle with the cacao nibs.
  servingTip: Have the sweet potato fries on the table first, because this will not wait.
  info: Most dairy-free ice creams thin out quickly once they are blended, so the flavorings are mixed first and the scoops barely at all. Almond butter puts back some of the body.
  illustrationSpec:
    colors: ['#8A5E44', '#5A3420']
    texture: creamy
    dusting: chocolate
    effects: [straw]

- id: strawberry-coconut-shake
  name: Strawberry Coconut Shake
  sourceId: original
  tags: [Plant-based, Berry, Tropical, Kid-friendly]
  glass: Can glass
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: strawberries, amount: 190, unit: g, note: Frozen }
    - { name: coconut milk, amount: 180, unit: ml, note: At room temperature }
    - { name: agave syrup, amount: 1.5, unit: tbsp }
    - { name: vanilla extract, amount: 0.5, unit: tsp }
    - { name: shredded coconut, amount: 1, unit: tsp, note: To top, isOptional: true }
    - { name: strawberry, amount: 1, unit: piece, note: 'Fresh, to garnish', isOptional: true }
  steps:
    - Blend the coconut milk, agave and vanilla for 10 seconds, until the fat and water have become one.
    - Add the frozen strawberries a handful at a time, blending after each, until the mixture freezes into a soft cream.
    - Scrape it into a glass and add the shredded coconut and fresh berry.
  servingTip: It makes a cooling finish to a Thai curry, and uses the half can that was left over.
  info: The berries freeze the coconut milk as they break down, making a kind of instant ice cream. Light coconut milk will give you only a slush.
  illustrationSpec:
    colors: ['#FBB8C2', '#F3869A']
    texture: creamy
    dusting: coconut
    garnishes: [strawberry]
    effects: [straw]

- id: banana-nice-cream-shake
  name: Banana Nice Cream Shake
  sourceId: traditional
  tags: [Plant-based, Frozen, Fruity, Kid-friendly]
  glass: Jar
  servings: 1
  prepMinutes: 8
  ingredients:
    - { name: banana, amount: 260, unit: g, note: Thinly sliced and frozen }
    - { name: plant milk, amount: 105, unit: ml }
    - { name: vanilla extract, amount: 0.5, unit: tsp }
    - { name: date syrup, amount: 2, unit: tsp, note: To drizzle, isOptional: true }
  steps:
    - Run the banana alone in a food processor. It will look like gravel at first, so scrape down and carry on.
    - After about 3 minutes it will suddenly turn pale and whipped. Take out a scoop and put it in the freezer.
    - Add the plant milk and vanilla to the rest and process for 10 seconds.
    - Pour into a jar, top with the scoop and drizzle with date syrup.
  servingTip: It is a dessert you can say yes to on an ordinary weeknight.
  info: Whipping the fruit before any liquid goes in is what makes this a shake instead of a smoothie. The slices must be frozen solid, so start them the night before.
  illustrationSpec:
    colors: ['#FBF0C6', '#F0DC9C']
    texture: creamy
    topping: ice-cream
    toppingColor: '#FAEDBE'
    drizzle: brown-sugar
    effects: [straw]

- id: tahini-halva-shake
  name: Tahini Halva Shake
  sourceId: original
  tags: [Plant-based, Nutty, Dessert]
  glass: Tumbler
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: tahini, amount: 2, unit: tbsp }
    - { name: halva, amount: 25, unit: g }
    - { name: dairy-free vanilla ice cream, amount: 200, unit: g }
    - { name: almond milk, amount: 120, unit: ml }
    - { name: date syrup, amount: 2, unit: tsp }
    - { name: pistachios, amount: 1, unit: tsp, note: 'Chopped, to top', isOptional: true }
  steps:
    - Blend the tahini and almond milk for 20 seconds. It may clump at first, but it will smooth out and turn white.
    - Add the ice cream and half of the halva and blend for 10 seconds.
    - Pour into a tumbler, flake the remaining halva on top, and finish with the date syrup and pistachios.
  servingTip: It is wonderful after falafel with plenty of hot sauce and pickles.
  info: Choose a pale, runny tahini, since the stiff, dark kinds are too bitter for dessert. Some halva is made with egg white or honey, so read the label if that matters to you.
  illustrationSpec:
    colors: ['#F0E2C6', '#D9C298']
    texture: speckled
    dusting: pistachio
    drizzle: brown-sugar
    effects: [straw]

- id: oat-milk-cinnamon-roll-shake
  name: Oat Milk Cinnamon Roll Shake
  sourceId: original
  tags: [Plant-based, Spiced, Dessert, Kid-friendly]
  glass: Can glass
  servings: 1
  prepMinutes: 8
  ingredients:
    - { name: oat milk, amount: 105, unit: ml }
    - { name: ground cinnamon, amount: 1, unit: tsp }
    - { name: dairy-free vanilla ice cream, amount: 230, unit: g }
    - { name: dark brown sugar, amount: 1.5, unit: tbsp }
    - { name: coconut yogurt, amount: 30, unit: g }
    - { name: powdered sugar, amount: 2, unit: tsp }
  steps:
    - Moisten the brown sugar and nearly all the cinnamon with a few drops of the oat milk, to make a thick paste.
    - Spread half of the paste in a spiral up the inside of the glass.
    - Blend the other half with the remaining oat milk and the ice cream for 10 seconds, and pour.
    - Stir the yogurt and powdered sugar into a glaze, spoon it on top and dust with the last of the cinnamon.
  servingTip: Scrape the spiral off the glass with your straw as you go.
  info: A cinnamon roll has three parts, and so does this. Oat milk suggests the dough, the paste is the sticky center, and tangy yogurt plays the cream cheese icing.
  illustrationSpec:
    colors: ['#EEDABA', '#D4B080']
    texture: creamy
    topping: cream
    dusting: cinnamon
    drizzle: brown-sugar
    effects: [straw]

- id: raspberry-sorbet-shake
  name: Raspberry Sorbet Shake
  sourceId: original
  tags: [Plant-based, Berry, Refreshing, Kid-friendly]
  glass: Highball
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: raspberry sorbet, amount: 165, unit: g, note: Frozen hard }
    - { name: oat milk, amount: 120, unit: ml, note: 'Full-fat, very cold' }
    - { name: raspberries, amount: 50, unit: g, note: Frozen }
    - { name: mint, amount: 1, unit: piece, note: 'Sprig, to garnish', isOptional: true }
  steps:
    - Leave out a couple of raspberries, and blend the rest with the oat milk for 20 seconds to bring it near freezing.
    - Add the sorbet and pulse only until it is smooth, as it has no fat to slow its melting.
    - Pour immediately and garnish with the frosty berries and the mint.
  servingTip: A slice of flourless chocolate cake tastes better for having this next to it.
  info: Sorbet makes a sharper, more vivid shake than any berry ice cream can. Oat milk copes with the acid, while soy milk tends to curdle.
  illustrationSpec:
    colors: ['#F2719A', '#D93670']
    texture: frozen
    garnishes: [raspberry, mint]
    effects: [straw]

- id: chocolate-coconut-almond-shake
  name: Chocolate Coconut Almond Shake
  sourceId: original
  tags: [Plant-based, Chocolate, Nutty, Dessert]
  glass: Milkshake glass
  servings: 1
  prepMinutes: 14
  ingredients:
    - { name: chocolate syrup, amount: 2, unit: tbsp, note: A dairy-free one }
    - { name: shredded coconut, amount: 2, unit: tbsp }
    - { name: almonds, amount: 15, unit: g, note: Roasted and chopped }
    - { name: dairy-free vanilla ice cream, amount: 200, unit: g }
    - { name: coconut milk, amount: 120, unit: ml }
  steps:
    - Soak most of the shredded coconut in the coconut milk for 10 minutes, until it is soft and chewy.
    - Blend it, milk and all, with the ice cream for 10 seconds, leaving the mixture white and textured.
    - Coat the inside of a cold glass thickly with the chocolate syrup and pour the shake into it.
    - Top with the almonds and the remaining coconut.
  servingTip: Use a spoon, and catch some chocolate from the wall of the glass each time.
  info: It is built like the candy bar, with a white coconut center, a chocolate shell and almonds on top. An ice cream with a coconut base is the natural choice.
  illustrationSpec:
    colors: ['#FBF5E8', '#EADAC2', '#7A4C30']
    texture: speckled
    dusting: nuts
    drizzle: chocolate
    effects: [straw]
